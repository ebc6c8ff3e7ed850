import { CASH } from '#rules/cash';
import { writeAmount } from '#rules/money';
import { Refusal } from '#rules/refusal';
import { LATE_VOID_MS, voidObstacle } from '#rules/verdict';
import { addMovement, ownSession, requireOpen } from '../cash/sessions.js';
import { found, rowId, wireId } from '../http/wire.js';
import { raiseAlert } from '../oversight/alerts.js';
import { changeTicket, lockTicket, showTicket } from './tickets.js';

export function voidTicket({ store, user, params, body, now }) {
  const id = rowId('ticket', params.id);
  const note = body.reason.trim();
  return store.write(async (tx) => {
    await tx.lock('user', user.id);
    const ticket = found(await lockTicket(tx, user, id));
    const session = await ownSession(tx, user, wireId('session', ticket.sessionId));
    if (ticket.status === 'voided') return showTicket(ticket, now);
    requireOpen(session);
    const obstacle = voidObstacle(ticket, now);
    if (obstacle) throw new Refusal(obstacle);

    await changeTicket(tx, ticket, { status: 'voided', voidedAt: now, voidReason: note });
    const amount = ticket.unitPrice * ticket.quantity;
    if (ticket.paymentMethod === CASH) {
      await addMovement(tx, { sessionId: session.id, type: 'refund', amount, note, at: now, ticketId: id });
    }
    const age = now - ticket.issuedAt;
    if (age > LATE_VOID_MS) {
      const facts = {
        ticket: `TK${id}`,
        amount: writeAmount(amount),
        minutes: Math.round(age / 60_000),
        note,
      };
      await raiseAlert(tx, user, 'late_void', facts, now);
    }
    return showTicket(ticket, now);
  });
}
