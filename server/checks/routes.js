import { liveCheck } from '#rules/schemas';
import { recordedScan } from '#rules/ticketCode';
import { judge } from '#rules/verdict';
import { together } from '../db/together.js';
import { wireId, wireTime } from '../http/wire.js';
import { changeTicket, lockTicket, showFacts } from '../tickets/tickets.js';
import { insertCheck, scannedTicket, selectCheck, serviceOfScan, usedBy } from './checks.js';

function showCheck(check, ticket, now) {
  // A check whose sync came first has no verdict of the server's, and consumes nothing now.
  const result = check.verdict ?? check.conflict ?? check.shown;
  const shown = { id: check.key, scannedPayload: check.scannedPayload, result, at: wireTime(check.at) };
  if (result === 'unknown' || !ticket) return shown;
  return Object.assign(shown, { ticketId: wireId('ticket', ticket.id) }, showFacts(ticket, now), {
    usedAt: wireTime(check.usedAt) ?? undefined,
    usedRouteName: check.usedRoute ?? undefined,
  });
}

function checkTicket({ store, user, body, now }) {
  return store.write(async (tx) => {
    await tx.lock('user', user.id);
    const [first, ticket, serviceId] = await together(
      selectCheck(tx, { userId: user.id, key: body.id }),
      scannedTicket(tx, user, body.scannedPayload),
      serviceOfScan(tx, user, body),
    );
    if (first) return showCheck(first, first.ticketId && (await lockTicket(tx, user, first.ticketId)), now);

    const check = {
      companyId: user.companyId,
      userId: user.id,
      key: body.id,
      scannedPayload: recordedScan(body.scannedPayload),
      ticketId: ticket?.id,
      serviceId,
      at: now,
      verdict: judge(ticket, now),
      usedAt: ticket?.usedAt,
      usedServiceId: ticket?.usedServiceId,
      usedRoute: ticket?.usedRoute,
    };
    await insertCheck(tx, check);
    if (check.verdict === 'valid') await changeTicket(tx, ticket, usedBy(check));
    return showCheck(check, ticket, now);
  });
}

export const checkRoutes = [
  { method: 'POST', url: '/checks', access: ['conductor'], body: liveCheck, handle: checkTicket },
];
