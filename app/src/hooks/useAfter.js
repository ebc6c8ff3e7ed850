import { useEffect, useState } from 'react';

/** The second tap of a double tap comes within this time. */
export const SECOND_TAP_MS = 450;

/** Whether a value has stood unchanged for a time. A falsy one never has. */
export function useAfter(ms, value) {
  const [passedFor, setPassedFor] = useState();
  useEffect(() => {
    const timer = value && setTimeout(() => setPassedFor(value), ms);
    return () => clearTimeout(timer);
  }, [ms, value]);
  return Boolean(value) && passedFor === value;
}
