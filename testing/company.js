import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { hashPassword } from '../server/auth/passwords.js';
import { issueToken } from '../server/auth/tokens.js';
import { addCompany } from '../server/companies/admin.js';
import { importSheet } from '../server/sheets/importSheet.js';

export const PASSWORD = 'correct horse';
export const HOUR = 3_600_000;

/** Each account's roles, by the first part of its e-mail. */
const STAFF = {
  ana: ['conductor'],
  ben: ['conductor'],
  cai: ['conductor'],
  dev: ['driver'],
  dot: ['driver'],
  eva: ['counter'],
  eli: ['counter'],
  max: ['manager'],
  lee: ['driver', 'manager'],
};

const iso = (at) => new Date(at).toISOString();

const sheetsAt = (now) => ({
  fares: 'name,price,valid_minutes\nAdult,2.50,90\nChild,1.25,90\nGroup,20.00,120\nSeason,60.00,1440',
  services: `ref,route,starts_at,ends_at,conductors
    S1,1 Harbour,${iso(now - HOUR)},${iso(now + 8 * HOUR)},ana@test.example ben@test.example
    S2,2 Airport,${iso(now - HOUR + 1000)},${iso(now + 8 * HOUR)},cai@test.example`,
  vehicles: 'plate,model,mileage_km\nBUS 1,Sprinter,84000\nCAR 1,Ibiza,12000\nCAR 2,Clio,500',
  missions: `ref,driver,vehicle,scheduled_at,pickup,pickup_lat,pickup_lng,dropoff,dropoff_lat,dropoff_lng
    M1,dev@test.example,BUS 1,${iso(now)},Station,36.71,-4.43,Airport,36.67,-4.49`,
  customers: 'reference,name\nC-1,Elena Ruiz\nC-2,Łukasz Żak',
});

/** One signed-in member of staff, calling the server over HTTP. `addressOf` gives the server's address. */
export function personWith(token, addressOf, now = Date.now) {
  async function call(method, path, body, headers) {
    const response = await fetch(addressOf() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        'content-type': 'application/json',
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      redirect: 'manual',
    });
    return { status: response.status, body: await response.json(), headers: response.headers };
  }

  /** The body of a call that must succeed. */
  async function done(...request) {
    const { status, body } = await call(...request);
    assert.ok(status < 300, `${request[0]} ${request[1]} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const person = {
    token,
    call,
    get: (path) => done('GET', path),
    post: (path, body, headers) => done('POST', path, body, headers),
    list: async (path) => (await done('GET', path)).items,
    async listAll(path, cursor = '') {
      const { items, nextCursor } = await done('GET', `${path}?cursor=${cursor}`);
      return nextCursor ? [...items, ...(await person.listAll(path, nextCursor))] : items;
    },
    operation: (kind, payload, more) => ({ id: randomUUID(), kind, payload, createdAt: iso(now()), ...more }),
    sync: async (...operations) => (await done('POST', '/sync', { operations })).results,
    /** Sends one queued operation, and gives its result. */
    queued: async (...operation) => (await person.sync(person.operation(...operation)))[0],
    async openSession(openingFloat = '50.00') {
      const [assignment] = await person.list('/assignments');
      return (person.session = await done('POST', '/cash-sessions', {
        assignmentId: assignment.id,
        openingFloat,
      }));
    },
    sale: (more) => ({
      sessionId: person.session.id,
      fareProduct: 'Adult',
      quantity: 1,
      unitPrice: '2.50',
      paymentMethod: 'cash',
      ...more,
    }),
    sell: (more) => done('POST', '/tickets', person.sale(more), { 'idempotency-key': randomUUID() }),
    check: (scannedPayload, id = randomUUID()) => done('POST', '/checks', { id, scannedPayload }),
    balance: async () => (await done('GET', `/cash-sessions/${person.session.id}`)).balance,
  };
  return person;
}

let passwordHash;

/** Sets up a company with staff, fares, services, vehicles, a mission and customers, and signs everyone in. */
export async function setUpCompany({ store, addressOf, now = Date.now }, settings) {
  const row = await addCompany(store, {
    name: 'Test Transit',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
    ...settings,
  });
  // One hash serves every account, as making one is slow by design.
  passwordHash ??= await hashPassword(PASSWORD);
  const company = { row, id: row.publicId, productNumber: row.productNumber };
  company.load = (kind, text, options) => importSheet(store, row, kind, text, options);

  await store.write(async (tx) => {
    for (const [name, roles] of Object.entries(STAFF)) {
      const email = `${name}@test.example`;
      const user = { companyId: row.id, email, name: name[0].toUpperCase() + name.slice(1), passwordHash };
      const { id } = await tx.db
        .insertInto('users')
        .values({ ...user, roles: JSON.stringify(roles) })
        .returning('id')
        .executeTakeFirst();
      company[name] = Object.assign(personWith(await issueToken(tx, id, now()), addressOf, now), {
        email,
        rowId: id,
      });
    }
  });
  for (const [kind, text] of Object.entries(sheetsAt(now()))) await company.load(kind, text);
  return company;
}

/** Asserts that a call was refused with this status and code. */
export async function assertRefused(call, status, code) {
  const { status: given, body } = await call;
  assert.deepEqual([given, body.code], [status, code], body.message);
  assert.ok(body.message);
  return body;
}
