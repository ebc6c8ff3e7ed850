import { useState } from 'react';
import { isPending } from '../services/sync/queue.js';
import { signOut } from '../stores/signIn.js';
import { useAction } from './useAction.js';
import { useWork } from './useWork.js';

// A failing signal must not keep someone from handing the phone over.
const SEND_FOR_MS = 4000;

/** Signs out after sending the queue. `left` counts what could not be sent, and then waits for `anyway` or `stay`. */
export function useSignOut() {
  const { queue, attempts } = useWork();
  const [left, setLeft] = useState(0);

  const begin = useAction(async () => {
    let timer;
    await Promise.race([queue.send(), new Promise((resolve) => (timer = setTimeout(resolve, SEND_FOR_MS)))]);
    clearTimeout(timer);
    const inDoubt = Object.values(attempts).filter((attempt) => attempt.isUntold());
    const unsent = queue.operations().filter(isPending).length + inDoubt.length;
    if (unsent > 0) setLeft(unsent);
    else await signOut();
  });

  return { begin, left, anyway: useAction(signOut), stay: () => setLeft(0) };
}
