import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { digestCode, readCode } from '@fleet-ticketing/rules/ticketCode';
import { HOUR, PASSWORD } from '../../../testing/company.js';
import { suiteWorld } from '../../../testing/world.js';
import { createClient } from '../../src/services/api/client.js';
import { createHttp } from '../../src/services/api/http.js';
import { createStandIn } from '../support/standIn.js';

/** What the app may rely on, from the real server and from its stand-in alike. */
function contract(connect) {
  async function atWork() {
    const { api, ...rest } = await connect();
    const [assignment] = (await api.assignments()).items;
    const session = await api.openSession({ assignmentId: assignment.id, openingFloat: '50.00' });
    const request = {
      sessionId: session.id,
      fareProduct: 'Adult',
      quantity: 2,
      unitPrice: '2.50',
      paymentMethod: 'cash',
    };
    return {
      ...rest,
      api,
      session,
      sell: (key = randomUUID(), more) => api.sell({ ...request, ...more }, key),
      result: async (scannedPayload, id = randomUUID()) => (await api.check({ id, scannedPayload })).result,
      operation: (kind, payload, id = randomUUID()) => ({
        id,
        kind,
        payload,
        createdAt: new Date(rest.now()).toISOString(),
      }),
      balance: async () => (await api.session()).session.balance,
    };
  }

  test('a company is looked up and signed in to', async () => {
    const { api, productNumber } = await connect();
    await assert.rejects(api.lookUpCompany('NOBODY1'), { code: 'company_not_found', definite: true });
    const credentials = {
      companyId: (await api.lookUpCompany(productNumber.toLowerCase())).id,
      email: 'ana@test.example',
    };
    await assert.rejects(api.signIn({ ...credentials, password: 'wrong' }), { code: 'wrong_credentials' });
    assert.deepEqual((await api.signIn({ ...credentials, password: PASSWORD })).user.roles, ['conductor']);
  });

  test('a key sells once, and a settled key never', async () => {
    const { api, sell, balance } = await atWork();
    const ticket = await sell('key');
    assert.deepEqual(
      [await sell('key'), await api.settleSale('key'), ticket.total],
      [ticket, ticket, '5.00'],
    );
    assert.equal(await api.settleSale('other'), null);
    await assert.rejects(sell('other'), { code: 'attempt_settled', definite: true });
    await assert.rejects(sell(undefined, { unitPrice: '2.00' }), {
      code: 'price_changed',
      facts: { price: '2.50' },
    });
    assert.equal(await balance(), '55.00');
  });

  test('tickets are valid, used, expired, voided or unknown', async () => {
    const { api, sell, result, advance, balance } = await atWork();
    const [used, voided, old] = [await sell(), await sell(), await sell()];
    assert.deepEqual(
      [await result(used.qrPayload, 'a'), await result(used.qrPayload, 'a'), await result(used.qrPayload)],
      ['valid', 'valid', 'used'],
    );
    await assert.rejects(api.voidTicket(used.id, 'Why'), { code: 'ticket_used' });
    await api.voidTicket(voided.id, 'Why');
    assert.deepEqual(
      [await result(voided.qrPayload), await result(`${old.qrPayload}A`), await balance()],
      ['expired', 'unknown', '60.00'],
    );
    advance(2 * HOUR);
    assert.equal(await result(old.qrPayload), 'expired');
  });

  test('the feed gives what changed since its cursor', async () => {
    const { api, sell, result, session } = await atWork();
    const [ticket] = [await sell(), await sell()];
    const first = await api.ticketFeed({ id: session.serviceId });
    await result(ticket.qrPayload);
    const { items, more } = await api.ticketFeed({ id: session.serviceId, cursor: first.cursor });
    assert.deepEqual([first.items.length, more], [2, false]);
    assert.deepEqual(
      items.map(({ id, status, digest }) => [id, status, digest]),
      [[ticket.id, 'used', digestCode(readCode(ticket.qrPayload))]],
    );
  });

  test('a sync confirms, rejects and reconciles, once', async () => {
    const { api, sell, result, operation, session, balance } = await atWork();
    const [lost, twice] = [(await sell()).qrPayload, (await sell()).qrPayload];
    await result(lost, 'lost');
    await result(twice);
    const batch = [
      operation('cash.movement', { sessionId: session.id, type: 'out', amount: '10.00' }),
      operation('ticket.check', { scannedPayload: twice, result: 'valid' }),
      operation('ticket.check', { scannedPayload: lost, result: 'unknown' }, 'lost'),
    ];
    const results = await api.sync(batch);
    assert.deepEqual(
      results.map(({ state, code }) => code ?? state),
      ['confirmed', 'ticket_used', 'confirmed'],
    );
    assert.deepEqual(
      [await api.sync(batch), await balance(), await result(lost)],
      [results, '50.00', 'valid'],
    );
  });
}

describe('the real server', () => {
  const world = suiteWorld('sqlite');
  contract(async () => {
    const { ana, productNumber } = await world.addCompany();
    const api = createClient(createHttp({ baseUrl: world.url, token: ana.token }));
    return { api, productNumber, now: world.now, advance: world.advance };
  });
});

describe('the stand-in', () => {
  contract(() => {
    let offset = 0;
    const now = () => Date.now() + offset;
    return {
      api: createStandIn({ now }).api,
      productNumber: 'STANDIN1',
      now,
      advance: (ms) => (offset += ms),
    };
  });

  test('can be set to time out and to refuse', async () => {
    const standIn = createStandIn();
    standIn.mode = 'timeOut';
    await assert.rejects(standIn.api.fares(), { code: 'no_answer', definite: false });
    standIn.mode = 'refuse';
    await assert.rejects(standIn.api.fares(), { definite: true });
    assert.equal((await standIn.api.sync([{ id: 'a' }]))[0].state, 'rejected');
  });
});
