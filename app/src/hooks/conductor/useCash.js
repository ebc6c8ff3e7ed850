import { useState } from 'react';
import { parseAmount, writeAmount } from '@fleet-ticketing/rules/money';
import { useCachedRead } from '../useCachedRead.js';
import { usePreference } from '../usePreference.js';
import { useWork } from '../useWork.js';

/** The open session's drawer. `closed` is the session that was just closed, with its variance. */
export function useCash() {
  const { queue, desk } = useWork();
  const current = useCachedRead('session');
  const session = current.data?.session;
  const movements = useCachedRead('movements', session ? { id: session.id } : null);
  const [, chooseAssignment] = usePreference('assignmentId');
  const [closed, setClosed] = useState(null);

  return {
    current,
    session,
    movements,
    closed: session ? null : closed,
    addMovement: ({ amount, ...movement }) =>
      queue.add({
        kind: 'cash.movement',
        payload: { ...movement, amount: writeAmount(parseAmount(amount)) },
      }),
    async close({ sessionId, countedClose }) {
      setClosed(await desk.closeSession(sessionId, countedClose));
      chooseAssignment(undefined);
    },
  };
}
