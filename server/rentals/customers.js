import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { makeSecret } from '#rules/ticketCode';
import { page } from '../db/paging.js';
import { found, rowId, wireId } from '../http/wire.js';

const STROKED = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };

/** Text without case or accents, so that "lukasz" finds "Łukasz". */
function fold(text) {
  const bare = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return bare.toLowerCase().replace(/[łøđıß]/g, (letter) => STROKED[letter]);
}

export const searchTextOf = ({ name, reference }) => fold(`${name} ${reference}`);

export function showCustomer({ id, reference, name, phone, email }) {
  return { id: wireId('customer', id), reference, name, phone, email };
}

export async function ownCustomer({ db }, user, id) {
  const query = db.selectFrom('customers').selectAll().where('id', '=', rowId('customer', id));
  return found(await query.where('companyId', '=', user.companyId).executeTakeFirst());
}

/** Adds a walk-in customer. The reference is random, so that no later import of numbered ones overwrites it. */
export async function addWalkIn(tx, user, details) {
  const customer = {
    ...details,
    companyId: user.companyId,
    reference: `W-${makeSecret(randomInt).slice(0, 6)}`,
  };
  const added = await tx.db
    .insertInto('customers')
    .values({ ...customer, searchText: searchTextOf(customer) })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added ?? addWalkIn(tx, user, details);
}

/** Every word of the search must stand somewhere in the name or the reference. */
export function searchCustomers({ store, user: { companyId }, query: { search = '', cursor } }) {
  let customers = store.db.selectFrom('customers').selectAll().where('companyId', '=', companyId);
  for (const word of fold(search).split(/\s+/).filter(Boolean).slice(0, 8)) {
    customers = customers.where(sql`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  }
  return page(
    customers,
    { table: 'customers', by: 'searchText', order: 'asc', companyId, cursor },
    showCustomer,
  );
}
