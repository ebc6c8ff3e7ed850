import assert from 'node:assert/strict';
import { PASSWORD } from './company.js';
import { eventually } from './processes.js';

/** Runs in the page: a camera that films whatever pictures `camera.show` is given, in a slightly shaking hand. */
function installCamera() {
  let pictures = [];
  window.camera = {
    async show(sources) {
      const loaded = sources.map((src) => Object.assign(new Image(), { src }));
      await Promise.all(loaded.map((picture) => picture.decode()));
      pictures = loaded;
    },
  };
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const shake = () => Math.random() * 12;
    const timer = setInterval(() => {
      if (!stream.active) return clearInterval(timer);
      pen.fillStyle = 'gray';
      pen.fillRect(0, 0, 640, 480);
      const left = pictures.length > 1 ? 10 : 170;
      return pictures.forEach((picture, index) =>
        pen.drawImage(picture, left + index * 320 + shake(), 95 + shake(), 280, 280),
      );
    }, 100);
    return stream;
  };
}

/**
 * The browser build on a phone-sized page, driven by what a user sees.
 * `close` fails if the page threw, or asked any other host for anything.
 */
export async function openPhone(browser, url, { camera = true, otherHost, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    ...options,
  });
  context.setDefaultTimeout(20_000);
  if (camera) await context.addInitScript(installCamera);
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
  );
  page.on('request', (request) => {
    const allowed = [url, otherHost, 'data:', 'blob:'].some(
      (start) => start && request.url().startsWith(start),
    );
    if (!allowed) faults.push(`Asked for ${request.url()}`);
  });
  await page.goto(url);

  const shown = (locator) => locator.filter({ visible: true });
  const text = (words) => shown(page.getByText(words, { exact: true }));
  const named = (role, name) => shown(page.getByRole(role, { name, exact: true })).last();
  const field = (label) =>
    shown(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')));

  const phone = {
    context,
    page,
    text,
    field,
    button: (name) => named('button', name),
    testId: (id) => shown(page.getByTestId(id)),
    tap: (name) => named('button', name).click(),
    choose: (name) => named('radio', name).click(),
    tab: (name) => named('tab', name).click(),
    type: (label, value) => field(label).fill(value),
    see: (words) => text(words).first().waitFor(),
    miss: (words) => text(words).first().waitFor({ state: 'hidden' }),
    reads: (id, words) => eventually(async () => assert.match(await phone.testId(id).innerText(), words)),
    openSyncCentre: () => phone.tap(/^Sync centre/),
    setOffline: (offline) => context.setOffline(offline),

    async connect(productNumber) {
      await phone.type('Product number', productNumber);
      await phone.tap('Connect');
    },
    async signIn(email, password = PASSWORD) {
      await phone.type('E-mail', email);
      await phone.type('Password', password);
      await phone.tap('Sign in');
    },
    async enter(company, name) {
      await phone.connect(company.productNumber);
      await phone.signIn(company[name].email);
      await phone.button('Menu').waitFor();
    },
    async openSession(float = '50') {
      await phone.tap('Open session');
      await phone.type('Opening float', float);
      await phone.tap('Open session');
      await phone.see('Choose a fare');
    },
    /** Sells in two taps, and gives the ticket's code as shown and a picture of its QR. */
    async sell(fare = /^Adult/) {
      await phone.choose(fare);
      await phone.tap(/^Confirm/);
      await page.getByRole('button', { name: 'Next sale', disabled: false }).waitFor();
      return phone.ticket();
    },
    async ticket() {
      const picture = await named('img', 'Ticket QR code').screenshot();
      return { picture, code: (await phone.testId('ticket-code').innerText()).replaceAll(' ', '') };
    },
    /** Holds pictures before the camera, or takes them away. */
    showCamera(...pictures) {
      const sources = pictures.map((picture) => `data:image/png;base64,${picture.toString('base64')}`);
      return page.evaluate((list) => window.camera.show(list), sources);
    },
    async typeCode(code) {
      await phone.type('Ticket code', code);
      await field('Ticket code').press('Enter');
    },
    /** Waits for the verdict of the scan with this number, asserts its word, and gives all its text. */
    async verdict(serial, word) {
      await phone.reads('verdict', new RegExp(`^(?!Checking)[^]*Scan ${serial} ·`));
      assert.equal(await phone.testId('verdict-word').innerText(), word);
      return phone.testId('verdict').innerText();
    },
    async close() {
      await context.close();
      assert.deepEqual(faults, []);
    },
  };
  return phone;
}
