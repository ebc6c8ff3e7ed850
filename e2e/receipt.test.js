import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { createFormat } from '../app/src/core/format.js';
import { buildReceipt, PAPERS } from '../app/src/services/tickets/receipt.js';
import { suiteDepot } from '../testing/depot.js';
import { decodeQr, thermalPrint } from '../testing/pictures.js';

describe('the receipt', () => {
  const depot = suiteDepot();

  async function print(html, size) {
    const page = await depot.browser.newPage({ colorScheme: 'dark' });
    await page.setContent(html);
    return thermalPrint(await page.pdf(size).finally(() => page.close()));
  }

  test('acceptance 12: with printing disabled, only Share is shown', async (t) => {
    const { phone } = await depot.conducting(t, 'Sell', { settings: { printing: false } });
    await phone.sell();
    await phone.see('Share');
    assert.deepEqual([await phone.button('Share').count(), await phone.text(/Print|Paper/).count()], [1, 0]);
  });

  test('field case: in the dark theme the ticket, the shared PDF and the 58 mm print at 203 dpi all decode', async (t) => {
    const name = 'Żuk <b>&</b> "Syn"';
    const { phone } = await depot.conducting(t, 'Sell', { colorScheme: 'dark', settings: { name } });
    const { picture, code } = await phone.sell();
    const qr = await decodeQr(picture);
    assert.deepEqual([qr.text, JSON.parse(qr.extra).Version, JSON.parse(qr.extra).ECLevel], [code, '2', 'Q']);
    const { topLeft, topRight } = qr.position;
    assert.ok(topLeft.x >= ((topRight.x - topLeft.x) / 25) * 4 - 1, 'four modules of margin');

    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
    assert.match(download.suggestedFilename(), /^Żuk b & b Syn ticket TK\d+ \d{4}-\d\d-\d\d\.pdf$/);
    assert.equal((await thermalPrint(await readFile(await download.path()))).code, code);

    await phone.tap('Print');
    const paper = await print(await phone.page.locator('iframe').getAttribute('srcdoc'), {
      width: '58mm',
      height: '150mm',
    });
    assert.deepEqual([paper.code, Math.round(paper.millimetres), paper.pages], [code, 58, 1]);
    for (const words of ['<b>&</b>', '1 Harbour', 'Ana', '1 × €2.50', 'Cash', 'Valid until'])
      assert.ok(paper.text.includes(words), words);
  });

  test('field case: after printing fails, the ticket opens again from Sales with the same QR and no new sale', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    const { code } = await phone.sell();
    await phone.page.evaluate(() => {
      const jammed = { print: () => JSON.parse('jammed') };
      Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', { get: () => jammed });
    });
    await phone.tap('Print');
    await phone.see(/^The receipt could not be printed/);
    await phone.miss(/^The receipt could not be printed/);
    await phone.setOffline(true);
    await phone.tab('Sales');
    await phone.tap(/^TK\d+ /);
    assert.deepEqual(
      [(await decodeQr((await phone.ticket()).picture)).text, (await sold()).length],
      [code, 1],
    );
  });

  test("on each paper, long names in any script fit the page that a phone's print service is given", async () => {
    const t = (key) => key.split('.')[1];
    const at = '2027-06-01T10:00:00Z';
    const amounts = {
      quantity: 999,
      unitPrice: '10.00',
      total: '9990.00',
      paymentMethod: 'cash',
      status: 'voided',
    };
    for (const name of [
      'Bus',
      'Międzygminne Przedsiębiorstwo Komunikacji WOJEWÓDZTWA '.repeat(3),
      '東京都交通局'.repeat(12),
      'شركة النقل العام '.repeat(8),
    ]) {
      const ticket = {
        ...amounts,
        id: 'tk_99999999999',
        qrPayload: 'TK99999999999.4HX9AKM3TW7CDEF',
        fareProduct: name,
        routeName: name,
        issuedAt: at,
        validUntil: at,
      };
      const company = { name, currency: 'PLN', timeZone: 'Europe/Warsaw' };
      for (const paper of Object.keys(PAPERS)) {
        const { html, width, height } = buildReceipt(
          { ticket, company, conductor: name, format: createFormat(company, 'pl', t), t },
          paper,
        );
        const printed = await print(html, { width: `${width / 72}in`, height: `${height / 72}in` });
        assert.deepEqual(
          [printed.pages, printed.code, printed.text.includes('zł')],
          [1, ticket.qrPayload, true],
          `${paper}: ${name}`,
        );
      }
    }
  });
});
