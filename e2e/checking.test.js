import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

const OUT_OF_VIEW_MS = 2500;

describe('checking, through the camera', () => {
  const depot = suiteDepot();
  const checksBy = ({ rowId }) =>
    depot.world.store.db.selectFrom('checks').selectAll().where('userId', '=', rowId).execute();

  async function sellMany(phone, count) {
    const tickets = [];
    while (tickets.length < count) {
      tickets.push(await phone.sell());
      await phone.tap('Next sale');
    }
    await phone.tab('Check');
    return tickets;
  }

  test('acceptance 9: a sold ticket scans Valid and stays so while held, then Already used, with its own sound', async (t) => {
    const { phone, ana } = await depot.signedIn(t, 'ana');
    await phone.page.evaluate(() => {
      window.played = [];
      HTMLAudioElement.prototype.play = async function play() {
        window.played.push(/(\w+)\.\w+\.wav/.exec(this.src)[1]);
      };
    });
    await phone.openSession();
    const [{ picture }] = await sellMany(phone, 1);
    await phone.showCamera(picture);
    assert.match(await phone.verdict(1, 'Valid'), /1 passenger · Adult\n1 Harbour\nValid until/);
    await sleep(4000);
    await phone.verdict(1, 'Valid');
    assert.equal((await checksBy(ana)).length, 1);

    await phone.showCamera();
    await sleep(OUT_OF_VIEW_MS);
    await phone.showCamera(picture);
    assert.match(await phone.verdict(2, 'Already used'), /First checked \d\d:\d\d on 1 Harbour/);
    assert.deepEqual(await phone.page.evaluate(() => window.played), ['valid', 'used']);
  });

  test('field cases: rubbish then a ticket with no tap between, a visit to Sell, and two codes in view', async (t) => {
    const { phone } = await depot.conducting(t, 'Sell');
    const other = await depot.conducting(t, 'Sell');
    const [foreign, tickets] = [await other.phone.sell(), await sellMany(phone, 3)];
    await phone.showCamera(foreign.picture);
    await phone.verdict(1, 'Unknown');
    await phone.showCamera(tickets[0].picture);
    await phone.verdict(2, 'Valid');
    await phone.showCamera();
    await phone.tab('Sell');
    await phone.tab('Check');
    await phone.showCamera(tickets[1].picture, tickets[2].picture);
    await phone.verdict(4, 'Valid');
    await sleep(OUT_OF_VIEW_MS);
    await phone.see('4 checks · 3 admitted');
  });

  test('field case: with a server that never answers, and with no network, the cache decides and one record is kept', async (t) => {
    const { phone, ana } = await depot.conducting(t, 'Sell');
    const tickets = await sellMany(phone, 2);
    const hanging = [];
    await phone.context.route(/checks|sync|services|health/, (route) => hanging.push(route));
    await phone.showCamera(tickets[0].picture);
    assert.match(await phone.verdict(1, 'Valid'), /from the offline list/);
    await phone.setOffline(true);
    await phone.showCamera(tickets[1].picture);
    await phone.verdict(2, 'Valid');
    await phone.typeCode((await ana.sell()).qrPayload);
    await phone.verdict(3, 'Unknown (unverified offline)');
    await phone.openSyncCentre();
    await phone.see(/^TK\d+ · Unknown \(unverified offline\)$/);

    await Promise.all(hanging.map((route) => route.abort().catch(() => {})));
    await phone.context.unrouteAll();
    await phone.setOffline(false);
    await eventually(async () =>
      assert.deepEqual((await checksBy(ana)).map(({ shown }) => shown).sort(), ['unknown', 'valid', 'valid']),
    );
  });

  test("with no camera a hardware scanner's keys still check; another route and a void are named", async (t) => {
    const { phone, ana, cai } = await depot.conducting(t, 'Check', { camera: false });
    await cai.openSession();
    const [elsewhere, voided] = [await cai.sell({ quantity: 3 }), await ana.sell()];
    await ana.post(`/tickets/${voided.id}/void`, { reason: 'Refund' });
    await phone.see('The camera is not allowed, or there is none');
    await phone.field('Ticket code').and(phone.page.locator(':focus')).waitFor();
    await phone.page.keyboard.type(`${elsewhere.qrPayload}\n`);
    assert.match(
      await phone.verdict(1, 'Valid'),
      /3 passengers · Adult\n2 Airport\n.*\nSold on another route/,
    );
    await phone.page.keyboard.type(`${voided.qrPayload.toLowerCase()}\n`);
    assert.match(await phone.verdict(2, 'Expired'), /Voided/);
  });
});
