import { useEffect, useState } from 'react';
import { clock } from '../stores/phone.js';

/** The server's time, renewed every so often. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
