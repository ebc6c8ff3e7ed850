import { parseAmount, writeAmount } from '#rules/money';
import { cashMovement } from '#rules/schemas';
import { addMovement, ownSession, requireOpen } from './sessions.js';

export const cashOperations = {
  'cash.movement': {
    role: 'conductor',
    schema: cashMovement,
    alert: ({ type, amount }) => [`cash_${type}_refused`, { amount: writeAmount(parseAmount(amount)) }],
    async apply(tx, { user, id, at, payload }) {
      const session = await ownSession(tx, user, payload.sessionId);
      requireOpen(session);
      await addMovement(tx, {
        sessionId: session.id,
        type: payload.type,
        amount: parseAmount(payload.amount),
        note: payload.note?.trim() ?? '',
        at: Math.max(at, session.openedAt),
        operationId: id,
      });
    },
  },
};
