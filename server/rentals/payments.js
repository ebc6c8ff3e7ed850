import { CASH } from '#rules/cash';
import { parseAmount, writeAmount } from '#rules/money';
import { Refusal } from '#rules/refusal';
import { payment as paymentSchema } from '#rules/schemas';
import { dayAt, spanOf } from '../calendar.js';
import { page } from '../db/paging.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';
import { attemptRoutes } from '../sync/attempts.js';
import { ownCustomer } from './customers.js';

function payments({ db }) {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .selectAll('payments')
    .select('name');
}

function showPayment(row) {
  return {
    id: wireId('payment', row.id),
    customerId: wireId('customer', row.customerId),
    customerName: row.name,
    contractId: wireId('contract', row.contractId),
    method: row.method,
    amount: writeAmount(row.amount),
    at: wireTime(row.at),
  };
}

async function contractOf({ db }, customer, id) {
  const contract = await db
    .selectFrom('contracts')
    .innerJoin('bookings', 'bookings.id', 'contracts.bookingId')
    .select('contracts.id')
    .where('contracts.id', '=', rowId('contract', id))
    .where('customerId', '=', customer.id)
    .executeTakeFirst();
  return found(contract).id;
}

async function draftPayment(tx, { user, body, now }) {
  const customer = await ownCustomer(tx, user, body.customerId);
  const contractId = body.contractId ? await contractOf(tx, customer, body.contractId) : null;
  if (!user.paymentMethods.includes(body.method)) throw new Refusal('method_not_enabled');
  return {
    companyId: user.companyId,
    userId: user.id,
    customerId: customer.id,
    name: customer.name,
    contractId,
    method: body.method,
    amount: parseAmount(body.amount),
    at: now,
  };
}

async function takePayment({ db }, { name, ...payment }) {
  const row = await db.insertInto('payments').values(payment).returningAll().executeTakeFirst();
  return { id: row.id, record: showPayment({ ...row, name }) };
}

export const paymentAttemptRoutes = attemptRoutes({
  scope: 'payment',
  name: 'payment',
  url: '/payments',
  access: ['counter'],
  body: paymentSchema,
  essence: (body) => [body.customerId, body.contractId || null, body.method, parseAmount(body.amount)],
  draft: draftPayment,
  create: takePayment,
  read: async (tx, call, id) =>
    showPayment(await payments(tx).where('payments.id', '=', id).executeTakeFirst()),
});

export async function listPayments({ store, user, params, query: { cursor } }) {
  const customer = await ownCustomer(store, user, params.id);
  return page(
    payments(store).where('customerId', '=', customer.id),
    { table: 'payments', cursor },
    showPayment,
  );
}

/** What this agent has taken today. Only cash is in the balance. */
export async function readRegister({ store, user, query: { cursor }, now }) {
  const day = dayAt(now, user.timeZone);
  const { from, until } = spanOf('day', day, user.timeZone);
  const today = (query) =>
    query.where('userId', '=', user.id).where('at', '>=', from).where('at', '<', until);
  const sums = await today(store.db.selectFrom('payments'))
    .select(({ fn }) => ['method', fn.sum('amount').as('total')])
    .groupBy('method')
    .orderBy('method')
    .execute();
  return {
    day,
    balance: writeAmount(sums.find(({ method }) => method === CASH)?.total ?? 0),
    byMethod: sums.map(({ method, total }) => ({ name: method, total: writeAmount(total) })),
    ...(await page(today(payments(store)), { table: 'payments', cursor }, showPayment)),
  };
}
