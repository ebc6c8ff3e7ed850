import { useEffect, useState } from 'react';
import { connection } from '../stores/phone.js';
import { useOnline } from './useWork.js';

const BACK_SHOWN_MS = 2500;

/** "offline", then "back" for a moment, and otherwise null. */
export function useConnectionStrip() {
  const online = useOnline();
  const [back, setBack] = useState(false);
  useEffect(() => {
    let timer;
    const unwatch = connection.store.subscribe((state, before) => {
      if (!state.online || before.online) return;
      setBack(true);
      clearTimeout(timer);
      timer = setTimeout(() => setBack(false), BACK_SHOWN_MS);
    });
    return () => {
      clearTimeout(timer);
      unwatch();
    };
  }, []);
  return online ? (back ? 'back' : null) : 'offline';
}
