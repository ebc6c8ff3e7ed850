import { randomInt } from 'node:crypto';
import { readAmount, writeAmount } from '@fleet-ticketing/rules/money';
import { Refusal } from '@fleet-ticketing/rules/refusal';
import { priceSale } from '@fleet-ticketing/rules/sale';
import { digestCode, makeSecret, readCode, ticketNumber, writeCode } from '@fleet-ticketing/rules/ticketCode';
import { judge, reconcile, statusAt, voidObstacle } from '@fleet-ticketing/rules/verdict';
import { drawerBalance } from '@fleet-ticketing/rules/cash';
import { createClient } from '../../src/services/api/client.js';
import { Failure } from '../../src/services/failure.js';

const iso = (at) => (at ? new Date(at).toISOString() : undefined);

const COMPANY = {
  id: 'co_1',
  productNumber: 'STANDIN1',
  name: 'Test Transit',
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
};
const FARES = [{ name: 'Adult', price: '2.50', validMinutes: 90 }];
const ROUTE = '1 Harbour';

/**
 * An in-memory stand-in for the API client, for one conductor. It has every function of the client. Those of the
 * ticket path follow the rules; the other workspaces' reads give what a test puts in `records`.
 * `mode` is "succeed", "timeOut" or "refuse".
 */
export function createStandIn({
  now = Date.now,
  roles = ['conductor'],
  printingEnabled = true,
  records = {},
} = {}) {
  const company = { ...COMPANY, paymentMethods: ['cash', 'card'], printingEnabled };
  const user = { id: 'us_1', companyId: company.id, displayName: 'Ana', email: 'ana@test.example', roles };
  const assignment = {
    id: 'as_1',
    serviceId: 'sv_1',
    routeName: ROUTE,
    startsAt: iso(now() - 1000),
    endsAt: iso(now() + 8e6),
  };
  const [tickets, movements, synced] = [[], [], []];
  const [sales, checks, outcomes] = [new Map(), new Map(), new Map()];
  let [session, version] = [null, 0];

  const change = (ticket, changes) => Object.assign(ticket, changes, { version: ++version });
  const show = ({ secret, number, ...ticket }) => ({
    ...ticket,
    id: `tk_${number}`,
    qrPayload: writeCode({ number, secret }),
    status: statusAt(ticket, now()),
    voided: ticket.status === 'voided',
    validUntil: iso(ticket.validUntil),
    usedAt: iso(ticket.usedAt),
  });
  const scanned = (text) =>
    tickets.find(
      ({ number, secret }) => number === readCode(text)?.number && secret === readCode(text).secret,
    );
  const refuseIf = (code) => {
    if (code) throw new Refusal(code);
  };
  const drawer = () =>
    session && {
      ...session,
      balance: writeAmount(drawerBalance(readAmount(session.openingFloat), movements)),
      operationIds: movements.map(({ id }) => id).filter(Boolean),
    };

  function sell(request) {
    const fare = FARES.find(({ name }) => name === request.fareProduct);
    const { total, validUntil } = priceSale(
      request,
      fare && { ...fare, price: readAmount(fare.price) },
      company.paymentMethods,
      now(),
    );
    if (request.paymentMethod === 'cash') movements.push({ type: 'sale', amount: total });
    const ticket = {
      ...request,
      number: tickets.length + 1,
      secret: makeSecret(randomInt),
      routeName: ROUTE,
    };
    tickets.push(
      change(ticket, { total: writeAmount(total), status: 'valid', issuedAt: iso(now()), validUntil }),
    );
    return ticket;
  }

  function apply({ id, kind, payload, createdAt }) {
    synced.push({ kind, payload });
    if (kind === 'cash.movement') {
      refuseIf(payload.sessionId !== session?.id && 'not_found');
      movements.push({ id, type: payload.type, amount: readAmount(payload.amount) });
    }
    if (kind !== 'ticket.check') return;
    const ticket = scanned(payload.scannedPayload);
    const verdict = judge(ticket, Date.parse(createdAt));
    const step = reconcile({ shown: payload.result, consumed: checks.get(id)?.result === 'valid', verdict });
    if (!checks.has(id)) checks.set(id, { id, result: payload.result });
    if (step === 'consume') change(ticket, { status: 'used', usedAt: Date.parse(createdAt) });
    if (step === 'release') change(ticket, { status: 'valid', usedAt: null });
    refuseIf(step === 'conflict' && `ticket_${ticket?.status === 'voided' ? 'voided' : verdict}`);
  }

  /** The first outcome under a key: a result, or the Refusal that was thrown. */
  function once(kept, key, work) {
    try {
      if (!kept.has(key)) kept.set(key, work());
    } catch (refusal) {
      kept.set(key, refusal);
    }
    return kept.get(key);
  }

  const calls = {
    health: () => ({}),
    signOut: () => ({}),
    lookUpCompany: (number) =>
      number.toUpperCase() === company.productNumber ? company : new Refusal('company_not_found'),
    signIn: ({ password }) =>
      password === 'correct horse' ? { token: 'token', user, company } : new Refusal('wrong_credentials'),
    account: () => ({ user, company }),
    assignments: () => ({ items: [assignment] }),
    fares: () => ({ items: FARES }),
    session: () => ({ session: drawer() }),
    openSession({ assignmentId, openingFloat }) {
      refuseIf(session && 'session_already_open');
      session = {
        id: 'cs_1',
        assignmentId,
        serviceId: 'sv_1',
        routeName: ROUTE,
        status: 'open',
        openedAt: iso(now()),
      };
      session.openingFloat = Number(openingFloat).toFixed(2);
      return drawer();
    },
    sell(request, key) {
      const outcome = once(sales, key, () => sell(request));
      return outcome instanceof Refusal ? outcome : show(outcome);
    },
    settleSale(key) {
      const outcome = once(sales, key, () => refuseIf('attempt_settled'));
      return outcome instanceof Refusal ? null : show(outcome);
    },
    sales: () => ({ items: tickets.map(show).reverse(), nextCursor: null }),
    voidTicket(id, voidReason) {
      const ticket = tickets[ticketNumber(id) - 1];
      if (ticket.status === 'voided') return show(ticket);
      refuseIf(voidObstacle(ticket, now()));
      if (ticket.paymentMethod === 'cash')
        movements.push({ type: 'refund', amount: readAmount(ticket.total) });
      return show(change(ticket, { status: 'voided', voidReason }));
    },
    check: ({ id, scannedPayload }) =>
      once(checks, id, () => {
        const ticket = scanned(scannedPayload);
        const check = { id, result: judge(ticket, now()), at: iso(now()) };
        if (!ticket) return check;
        const usedAt = iso(ticket.usedAt);
        if (check.result === 'valid') change(ticket, { status: 'used', usedAt: now() });
        return { ...show(ticket), ticketId: `tk_${ticket.number}`, usedAt, ...check };
      }),
    ticketFeed({ cursor = 0 }) {
      const items = tickets
        .filter((ticket) => ticket.version > cursor)
        .map((ticket) => ({ ...show(ticket), qrPayload: undefined, digest: digestCode(ticket) }));
      return { items, cursor: String(version), more: false };
    },
    sync: (operations) =>
      operations.map((operation) => {
        const refusal =
          standIn.mode === 'refuse'
            ? new Refusal('forbidden')
            : once(outcomes, operation.id, () => apply(operation));
        return {
          id: operation.id,
          ...(refusal
            ? { state: 'rejected', code: refusal.code, reason: refusal.message }
            : { state: 'confirmed' }),
        };
      }),
  };

  async function answer(name, values) {
    if (standIn.mode === 'timeOut') throw new Failure('no_answer');
    try {
      refuseIf(standIn.mode === 'refuse' && name !== 'sync' && 'forbidden');
      const result = calls[name] ? calls[name](...values) : (records[name] ?? new Refusal('not_found'));
      if (result instanceof Refusal) throw result;
      return JSON.parse(JSON.stringify(result));
    } catch (thrown) {
      throw thrown instanceof Refusal
        ? new Failure(thrown.code, { ...thrown, definite: thrown.status !== 401 })
        : thrown;
    }
  }

  const api = Object.fromEntries(
    Object.keys(createClient()).map((name) => [name, (...values) => answer(name, values)]),
  );
  const standIn = { api, mode: 'succeed', records, synced };
  return standIn;
}
