import { timingSafeEqual } from 'node:crypto';
import { readCode } from '#rules/ticketCode';
import { columns, prepared } from '../db/prepared.js';
import { rowId } from '../http/wire.js';
import { lockTicket } from '../tickets/tickets.js';

export const selectCheck = prepared((db, $) =>
  db
    .selectFrom('checks')
    .leftJoin('services', 'services.id', 'checks.usedServiceId')
    .selectAll('checks')
    .select('route as usedRoute')
    .where((eb) => eb.and(columns($, 'userId', 'key'))),
);

export const insertCheck = prepared((db, $) =>
  db.insertInto('checks').values({
    ...columns($, 'companyId', 'userId', 'key', 'scannedPayload', 'ticketId', 'serviceId', 'at'),
    ...columns($, 'verdict', 'shown', 'conflict', 'usedAt', 'usedServiceId'),
  }),
);

const selectService = prepared((db, $) =>
  db
    .selectFrom('assignments')
    .select('serviceId')
    .where('userId', '=', $.userId)
    .where('id', '=', (eb) =>
      eb.fn.coalesce(
        $.assignmentId,
        eb
          .selectFrom('cashSessions')
          .select('assignmentId')
          .where('userId', '=', $.userId)
          .where('closedAt', 'is', null),
      ),
    ),
);

/** The service on which a scan was made: the assignment named, or else the open session's. Null if neither. */
export async function serviceOfScan(tx, user, { assignmentId }) {
  const named = assignmentId ? rowId('assignment', assignmentId) : null;
  return (await selectService(tx, { userId: user.id, assignmentId: named }))?.serviceId ?? null;
}

/** The company's ticket whose whole code was scanned, locked; undefined for any other text. */
export async function scannedTicket(tx, user, scannedPayload) {
  const code = readCode(scannedPayload);
  const ticket = code && (await lockTicket(tx, user, code.number));
  if (!ticket || ticket.secret.length !== code.secret.length) return undefined;
  return timingSafeEqual(Buffer.from(ticket.secret), Buffer.from(code.secret)) ? ticket : undefined;
}

/** The changes that a check makes to the ticket that it uses up. */
export const usedBy = (check) => ({ status: 'used', usedAt: check.at, usedServiceId: check.serviceId });
