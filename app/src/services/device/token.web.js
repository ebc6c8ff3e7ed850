// A browser has no secure store. The page's content security policy keeps other scripts away from this.
const KEY = 'token';

export const readToken = async () => localStorage.getItem(KEY);

export const clearToken = async () => localStorage.removeItem(KEY);

export const saveToken = async (token) => localStorage.setItem(KEY, token);
