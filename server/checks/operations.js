import { sql } from 'kysely';
import { Refusal } from '#rules/refusal';
import { shownCheck } from '#rules/schemas';
import { readCode, recordedScan } from '#rules/ticketCode';
import { judge, reconcile } from '#rules/verdict';
import { withdrawAlert } from '../oversight/alerts.js';
import { changeTicket, lockTicket } from '../tickets/tickets.js';
import { insertCheck, scannedTicket, selectCheck, serviceOfScan, usedBy } from './checks.js';

const UNUSED = { status: 'valid', usedAt: null, usedServiceId: null };

/** Gives back a ticket that a lost reply used up, or passes it to another check that admitted its holder. */
async function release(tx, ticket) {
  const admission = await tx.db
    .selectFrom('checks')
    .select(['id', 'at', 'serviceId', 'conflict'])
    .where('ticketId', '=', ticket.id)
    .where('shown', '=', sql.lit('valid'))
    .orderBy('id')
    .executeTakeFirst();
  await changeTicket(tx, ticket, admission ? usedBy(admission) : UNUSED);
  if (admission?.conflict !== 'used') return;
  // Only the lost reply made that admission look like a second one.
  await tx.db.updateTable('checks').set({ conflict: null }).where('id', '=', admission.id).execute();
  const facts = { ticket: `TK${ticket.id}`, reasonCode: 'ticket_used' };
  await withdrawAlert(tx, ticket.companyId, 'wrongly_admitted', facts);
}

/** Learns which verdict the phone showed, before or after the server gave its own. */
async function applyShown(tx, { user, id, at, payload }) {
  const live = await selectCheck(tx, { userId: user.id, key: id });
  const ticket = live
    ? live.ticketId && (await lockTicket(tx, user, live.ticketId))
    : await scannedTicket(tx, user, payload.scannedPayload);
  const scannedAt = Math.max(at, ticket?.issuedAt ?? at);
  const verdict = judge(ticket, scannedAt);
  const step = reconcile({ shown: payload.result, consumed: live?.verdict === 'valid', verdict });

  const learnt = { shown: payload.result, conflict: step === 'conflict' ? verdict : null };
  const check = live ?? {
    ...learnt,
    companyId: user.companyId,
    userId: user.id,
    key: id,
    scannedPayload: recordedScan(payload.scannedPayload),
    ticketId: ticket?.id,
    serviceId: await serviceOfScan(tx, user, payload),
    at: scannedAt,
    usedAt: ticket?.usedAt,
    usedServiceId: ticket?.usedServiceId,
  };
  if (live) await tx.db.updateTable('checks').set(learnt).where('id', '=', live.id).execute();
  else await insertCheck(tx, check);

  if (step === 'consume') await changeTicket(tx, ticket, usedBy({ ...check, at: scannedAt }));
  if (step === 'release') await release(tx, ticket);
  return step === 'conflict'
    ? new Refusal(`ticket_${ticket?.status === 'voided' ? 'voided' : verdict}`)
    : null;
}

export const checkOperations = {
  'ticket.check': {
    role: 'conductor',
    schema: shownCheck,
    alert: ({ result, scannedPayload }) =>
      result === 'valid' && ['wrongly_admitted', { ticket: `TK${readCode(scannedPayload)?.number ?? '?'}` }],
    apply: applyShown,
  },
};
