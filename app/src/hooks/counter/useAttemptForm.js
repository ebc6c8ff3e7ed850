import { useState } from 'react';
import { toast } from '../useAction.js';
import { useAttempt } from '../useAttempt.js';

/** A form that books or takes a payment exactly once. It stays open, with all that was typed, until that is done. */
export function useAttemptForm(name, doneText) {
  const attempt = useAttempt(name);
  const [wanted, setWanted] = useState(false);
  // An outcome that was learnt later closes the form too, and is then told on the screen.
  if (wanted && attempt.phase === 'done') setWanted(false);

  return {
    attempt,
    isOpen: wanted,
    open() {
      attempt.reset();
      setWanted(true);
    },
    close: () => attempt.phase !== 'sending' && setWanted(false),
    async submit(request) {
      await attempt.submit(request);
      const { phase, recovered } = attempt.outcome();
      if (phase !== 'done' || recovered) return;
      setWanted(false);
      attempt.reset();
      toast(doneText);
    },
  };
}
