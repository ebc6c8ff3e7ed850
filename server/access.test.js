import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyCall, makeCall } from '../testing/calls.js';
import { onEachDatabase } from '../testing/databases.js';
import { suiteWorld } from '../testing/world.js';
import { routes } from './routes.js';
import { operationKinds } from './sync/kinds.js';

// For each role, someone who holds only it and has other assignments than the records' owner.
const COLLEAGUES = { conductor: 'cai', driver: 'dot', counter: 'eli', manager: 'max' };

const idsIn = (body) => JSON.stringify(body).match(/(?<=(?:"id|Id)":")(?!co_)[a-z]{2}_\d+/g) ?? [];

onEachDatabase('access', (dialect) => {
  const world = suiteWorld(dialect);

  test('every route and queued kind, as each role, as a colleague and as another company', async () => {
    const [company, other] = [await world.addCompany(), await world.addCompany()];
    const calls = await everyCall(company);
    const served = [...routes.map(({ method, url }) => `${method} ${url}`), ...operationKinds.keys()];
    assert.deepEqual(
      calls.map(({ name }) => name).sort(),
      served.sort(),
      'each route and kind needs a row in testing/calls.js',
    );

    const [ours, seenByOthers] = [new Set(), new Set()];
    for (const call of calls) {
      const expect = async (person, code, who) => {
        const reply = await makeCall(person, call);
        assert.equal(reply.code, code, `${call.name} as ${who}`);
        return idsIn(reply.body);
      };
      await expect(world.anyone, call.roles === 'public' ? call.refusal : 'signed_out', 'nobody');
      for (const [role, name] of Array.isArray(call.roles) ? Object.entries(COLLEAGUES) : []) {
        if (!call.roles.includes(role)) {
          await expect(company[name], 'forbidden', role);
          continue;
        }
        const hidden = call.name === 'ticket.check' ? 'ticket_unknown' : 'not_found';
        for (const id of await expect(
          other[name],
          call.scope ? hidden : undefined,
          `another company's ${role}`,
        ))
          seenByOthers.add(id);
        if (call.scope === 'own') await expect(company[name], 'not_found', 'a colleague');
        if (!call.scope && call.name.startsWith('GET') && ['conductor', 'driver'].includes(role)) {
          const [theirs, owners] = [
            await expect(company[name], undefined, 'a colleague'),
            await expect(call.owner, undefined, 'the owner'),
          ];
          assert.deepEqual(
            theirs.filter((id) => owners.includes(id)),
            [],
            `${call.name} shows a colleague's records`,
          );
        }
      }
      for (const id of await expect(call.owner, call.refusal, 'the owner')) ours.add(id);
    }
    assert.ok(ours.size > 15 && seenByOthers.size > 5);
    assert.deepEqual(
      [...seenByOthers].filter((id) => ours.has(id)),
      [],
    );
  });
});
