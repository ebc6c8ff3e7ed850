import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { onEachDatabase } from '../../../testing/databases.js';
import { suiteWorld } from '../../../testing/world.js';
import { simulate } from '../support/simulation.js';

// The seed fixes what each conductor does and which requests fail. How the three interleave is left to the machine.
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_RUNS ?? 4) }, (_, index) => index + 1);

onEachDatabase('three phones on a bad network', (dialect) => {
  const world = suiteWorld(dialect);

  test('nobody is admitted twice unnoticed, turned away or charged twice, and the caches end equal', async (t) => {
    const runs = [];
    for (const seed of SEEDS) runs.push(await simulate(world, seed));
    const total = (name) => runs.reduce((sum, run) => sum + run[name], 0);
    t.diagnostic(
      `${total('scans')} scans, ${total('doubles')} double admissions, ${total('lostReplies')} lost Valids`,
    );
    assert.ok(total('doubles') > 0 && total('scans') > 100, 'the hard cases came up');
  });
});

describe('with a protection taken out, the simulation fails', () => {
  const world = suiteWorld('sqlite');
  async function failsWith(message, options) {
    await assert.rejects(async () => {
      for (let seed = 1; seed <= 10; seed += 1) await simulate(world, seed, options);
    }, message);
  }
  const inSyncs = (change) => (path, request) => {
    if (path !== '/sync') return;
    request.data = JSON.stringify({ operations: JSON.parse(request.data).operations.map(change) });
    request.headers.delete('content-length');
  };

  test('a sale in doubt that is taken for "not sold" without settling', () =>
    failsWith(/not told of a sale/, { adjust: ({ api }) => (api.settleSale = async () => null) }));

  test('a resent operation that does not keep its id', async () => {
    const adjust = ({ api }) => {
      const { sync } = api;
      api.sync = async (batch) => {
        const results = await sync(
          batch.map((one) => (one.kind === 'cash.movement' ? { ...one, id: randomUUID() } : one)),
        );
        return results.map((result, index) => ({ ...result, id: batch[index].id }));
      };
    };
    await failsWith(/applied twice/, { adjust });
  });

  test('a sync that does not tell which verdict was shown', () => {
    const tamper = inSyncs((one) =>
      one.kind === 'ticket.check' ? { ...one, payload: { ...one.payload, result: 'unknown' } } : one,
    );
    return failsWith(/admissions|twice online/, { tamper });
  });
});
