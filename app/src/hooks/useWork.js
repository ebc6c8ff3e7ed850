import { useStore } from 'zustand';
import { connection } from '../stores/phone.js';
import { useSignInStore } from '../stores/signIn.js';

/** The signed-in user's services. Only screens behind Sign-in may ask. */
export const useWork = () => useSignInStore((state) => state.work);

export const useUser = () => useSignInStore((state) => state.user);

export const useOnline = () => useStore(connection.store, (state) => state.online);
