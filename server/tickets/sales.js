import { sql } from 'kysely';
import { writeAmount } from '#rules/money';
import { readSearch } from '#rules/ticketCode';
import { ownSession } from '../cash/sessions.js';
import { page } from '../db/paging.js';
import { showTicket, ticketsWithRoutes } from './tickets.js';

export async function listSales({ store, user, params, query, now }) {
  const session = await ownSession(store, user, params.id);
  let tickets = ticketsWithRoutes(store.db).selectAll('tickets').where('sessionId', '=', session.id);
  if (query.search?.trim()) {
    const { number, part } = readSearch(query.search);
    tickets = tickets.where((eb) =>
      eb('tickets.id', '=', number ?? 0).or('secret', 'like', part ? `%${part}%` : ''),
    );
  }
  return page(tickets, { table: 'tickets', cursor: query.cursor, size: 200 }, (row) => showTicket(row, now));
}

function sum(groups) {
  const add = (column) => groups.reduce((total, group) => total + group[column], 0);
  return { tickets: add('tickets'), passengers: add('passengers'), total: writeAmount(add('total')) };
}

function sumBy(column, groups) {
  const names = [...new Set(groups.map((group) => group[column]))].sort();
  return names.map((name) => ({ name, ...sum(groups.filter((group) => group[column] === name)) }));
}

/** A session's takings. Voided tickets are counted by themselves and are in no other figure. */
export async function totalSales({ store, user, params }) {
  const session = await ownSession(store, user, params.id);
  const groups = await store.db
    .selectFrom('tickets')
    .select(({ fn }) => [
      'fareProduct',
      'paymentMethod',
      'status',
      fn.countAll().as('tickets'),
      fn.sum('quantity').as('passengers'),
      fn.sum(sql`quantity * "unitPrice"`).as('total'),
    ])
    .where('sessionId', '=', session.id)
    .groupBy(['fareProduct', 'paymentMethod', 'status'])
    .execute();
  const standing = groups.filter((group) => group.status !== 'voided');
  const count = (status) => sum(groups.filter((group) => group.status === status)).tickets;
  return {
    ...sum(standing),
    used: count('used'),
    voided: count('voided'),
    byFare: sumBy('fareProduct', standing),
    byMethod: sumBy('paymentMethod', standing),
  };
}
