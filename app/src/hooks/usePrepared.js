import { useEffect } from 'react';
import { useOnline } from './useWork.js';

// Late enough not to compete with the first screen.
const PREPARE_AFTER_MS = 1000;

/** Runs steps that fetch or load what will be needed offline: soon after opening, and whenever the network returns. */
export function usePrepared(steps) {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(() => steps.forEach((step) => step()), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online, steps]);
}
