import { after, before } from 'node:test';
import { openPhone } from './browserPhone.js';
import { launchChromium } from './chromium.js';
import { suiteWorld } from './world.js';

/** A server and a browser for the suite being declared, with phones that close when their test ends. */
export function suiteDepot() {
  const world = suiteWorld('sqlite');
  const depot = { world };
  before(async () => (depot.browser = await launchChromium()));
  after(() => depot.browser.close());

  depot.phone = async (t, options) => {
    const phone = await openPhone(depot.browser, world.url, options);
    t.after(phone.close);
    return phone;
  };

  /** A new company, and a phone on which one of its staff is signed in. */
  depot.signedIn = async (t, name, { settings, before: prepare, ...options } = {}) => {
    const company = await world.addCompany(settings);
    await prepare?.(company);
    const phone = await depot.phone(t, options);
    await phone.enter(company, name);
    return { ...company, company, phone };
  };

  /** The same for the conductor Ana, with a session open on 50.00, on one of her tabs. */
  depot.conducting = async (t, tab, { before: prepare, ...options } = {}) => {
    const opened = (company) => company.ana.openSession().then(() => prepare?.(company));
    const made = await depot.signedIn(t, 'ana', { ...options, before: opened });
    await made.phone.see('Session open');
    await made.phone.tab(tab);
    return { ...made, sold: () => made.ana.list(`/cash-sessions/${made.ana.session.id}/tickets`) };
  };
  return depot;
}

/** A Playwright route handler that lets the server do the work, and loses its reply. The page may close first. */
export const loseReply = (route) =>
  route
    .fetch()
    .then(() => route.abort())
    .catch(() => {});
