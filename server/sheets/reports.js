import { writeAmount } from '#rules/money';
import { statusAt } from '#rules/verdict';
import { wireAmount, wireId } from '../http/wire.js';

// What happened, for the books. No report holds a ticket's code, which would admit whoever read it.

/** A report from `{heading: (row, time) => cell}`. */
function report({ cells, ...source }) {
  const writers = Object.values(cells);
  return {
    ...source,
    headings: Object.keys(cells),
    lines: (rows, { time }) => rows.map((row) => writers.map((write) => write(row, time))),
  };
}

const withConductor = (query, table) =>
  query
    .innerJoin('cashSessions', 'cashSessions.id', `${table}.sessionId`)
    .innerJoin('users', 'users.id', 'cashSessions.userId')
    .selectAll(table)
    .select('email');

const tickets = report({
  table: 'tickets',
  timeColumn: 'issuedAt',
  select: (db, companyId) =>
    withConductor(db.selectFrom('tickets'), 'tickets')
      .innerJoin('services', 'services.id', 'tickets.serviceId')
      .select('route')
      .where('tickets.companyId', '=', companyId),
  cells: {
    id: (row) => wireId('ticket', row.id),
    issued_at: (row, time) => time(row.issuedAt),
    session: (row) => wireId('session', row.sessionId),
    conductor: (row) => row.email,
    route: (row) => row.route,
    fare: (row) => row.fareProduct,
    quantity: (row) => row.quantity,
    unit_price: (row) => writeAmount(row.unitPrice),
    total: (row) => writeAmount(row.unitPrice * row.quantity),
    payment_method: (row) => row.paymentMethod,
    status: (row) => statusAt(row, Date.now()),
    valid_until: (row, time) => time(row.validUntil),
    used_at: (row, time) => time(row.usedAt),
    voided_at: (row, time) => time(row.voidedAt),
    void_reason: (row) => row.voidReason,
  },
});

const checks = report({
  table: 'checks',
  timeColumn: 'at',
  select: (db, companyId) =>
    db
      .selectFrom('checks')
      .innerJoin('users', 'users.id', 'checks.userId')
      .leftJoin('services', 'services.id', 'checks.serviceId')
      .selectAll('checks')
      .select(['email', 'route'])
      .where('checks.companyId', '=', companyId),
  cells: {
    id: (row) => row.key,
    at: (row, time) => time(row.at),
    conductor: (row) => row.email,
    route: (row) => row.route,
    ticket: (row) => wireId('ticket', row.ticketId),
    result: (row) => row.shown ?? row.verdict,
    decided_by: (row) => (row.shown ? 'phone' : 'server'),
    conflict: (row) => row.conflict,
  },
});

const cashSessions = report({
  table: 'cashSessions',
  timeColumn: 'openedAt',
  select: (db, companyId) =>
    db
      .selectFrom('cashSessions')
      .innerJoin('users', 'users.id', 'cashSessions.userId')
      .selectAll('cashSessions')
      .select('email')
      .where('cashSessions.companyId', '=', companyId),
  cells: {
    id: (row) => wireId('session', row.id),
    conductor: (row) => row.email,
    status: (row) => (row.closedAt === null ? 'open' : 'closed'),
    opened_at: (row, time) => time(row.openedAt),
    closed_at: (row, time) => time(row.closedAt),
    opening_float: (row) => writeAmount(row.openingFloat),
    expected_close: (row) => wireAmount(row.expectedClose),
    counted_close: (row) => wireAmount(row.countedClose),
    variance: (row) => row.closedAt && writeAmount(row.countedClose - row.expectedClose),
  },
});

const movements = report({
  table: 'cashMovements',
  timeColumn: 'at',
  select: (db, companyId) =>
    withConductor(db.selectFrom('cashMovements'), 'cashMovements').where(
      'cashSessions.companyId',
      '=',
      companyId,
    ),
  cells: {
    id: (row) => wireId('movement', row.id),
    at: (row, time) => time(row.at),
    session: (row) => wireId('session', row.sessionId),
    conductor: (row) => row.email,
    type: (row) => row.type,
    amount: (row) => writeAmount(row.amount),
    ticket: (row) => wireId('ticket', row.ticketId),
    note: (row) => row.note,
  },
});

const payments = report({
  table: 'payments',
  timeColumn: 'at',
  select: (db, companyId) =>
    db
      .selectFrom('payments')
      .innerJoin('users', 'users.id', 'payments.userId')
      .innerJoin('customers', 'customers.id', 'payments.customerId')
      .selectAll('payments')
      .select(['users.email', 'reference', 'customers.name'])
      .where('payments.companyId', '=', companyId),
  cells: {
    id: (row) => wireId('payment', row.id),
    at: (row, time) => time(row.at),
    agent: (row) => row.email,
    customer_reference: (row) => row.reference,
    customer: (row) => row.name,
    contract: (row) => wireId('contract', row.contractId),
    method: (row) => row.method,
    amount: (row) => writeAmount(row.amount),
  },
});

export const reports = { tickets, checks, 'cash-sessions': cashSessions, movements, payments };
