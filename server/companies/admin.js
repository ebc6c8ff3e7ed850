import { randomInt } from 'node:crypto';
import { IANAZone } from 'luxon';
import { MAX_AMOUNT, parseAmount } from '#rules/money';
import { companyLookup } from '#rules/schemas';
import { makeSecret } from '#rules/ticketCode';
import { findCompany, tidyProductNumber } from './companies.js';

const DEFAULTS = { paymentMethods: '["cash","card"]', printingEnabled: 1, varianceThreshold: 500 };

function demand(condition, message) {
  if (!condition) throw new Error(message);
}

/** For each setting, from what was typed to the columns that it sets. */
const READERS = {
  name(name) {
    demand(name.trim() && name.length <= 200, 'The name must have 1 to 200 characters');
    return { name: name.trim() };
  },
  currency(typed) {
    const currency = typed.trim().toUpperCase();
    demand(
      Intl.supportedValuesOf('currency').includes(currency),
      `"${typed}" is not a currency code, like EUR`,
    );
    return { currency };
  },
  timeZone(typed) {
    demand(IANAZone.isValidZone(typed.trim()), `"${typed}" is not a time zone, like Europe/Madrid`);
    return { timeZone: new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions().timeZone };
  },
  paymentMethods(typed) {
    const methods = [...new Set(typed.split(/[,;]/).map((method) => method.trim().toLowerCase()))].filter(
      Boolean,
    );
    demand(methods.length > 0, 'Name at least one payment method, like cash,card');
    demand(
      methods.every((method) => method.length <= 40),
      'A payment method may have at most 40 characters',
    );
    // "cash card" would be one method, and no sale by it would reach the drawer.
    demand(
      !methods.some((method) => /(^|\s)cash\s|\scash$/.test(method)),
      'Part payment methods with commas',
    );
    return { paymentMethods: JSON.stringify(methods) };
  },
  printing: (enabled) => ({ printingEnabled: Number(enabled) }),
  varianceThreshold(typed) {
    const cents = parseAmount(typed);
    demand(cents !== null && cents <= MAX_AMOUNT, `"${typed}" is not an amount from 0 to 10,000, like 5.00`);
    return { varianceThreshold: cents };
  },
};

function readSettings(typed) {
  const given = Object.keys(READERS).filter((name) => typed[name] !== undefined);
  return Object.assign({}, ...given.map((name) => READERS[name](typed[name])));
}

export async function addCompany(store, { productNumber = makeSecret(randomInt).slice(0, 10), ...typed }) {
  demand(companyLookup.isValidSync({ productNumber }), 'A product number has 6 to 12 letters or digits');
  const company = {
    ...DEFAULTS,
    ...readSettings(typed),
    publicId: `co_${makeSecret(randomInt).toLowerCase()}`,
    productNumber: tidyProductNumber(productNumber),
  };
  const added = await store.write(({ db }) =>
    db
      .insertInto('companies')
      .values(company)
      .onConflict((row) => row.doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
  demand(added, `Another company has the product number ${company.productNumber}`);
  return added;
}

export function updateCompany(store, company, columns) {
  return store.write(({ db }) =>
    db.updateTable('companies').set(columns).where('id', '=', company.id).execute(),
  );
}

export function changeSettings(store, company, typed) {
  const columns = readSettings(typed);
  demand(Object.keys(columns).length > 0, 'Name at least one setting to change');
  return updateCompany(store, company, columns);
}

export async function requireCompany(store, productNumber) {
  const company = await findCompany(store, 'productNumber', tidyProductNumber(productNumber));
  demand(company, `No company has the product number ${productNumber}. "company list" shows those there are`);
  return company;
}
