import { create } from 'zustand';
import { newId } from '../services/device/ids.js';
import * as location from '../services/device/location';
import { watchLink } from '../services/device/network.js';
import { painted } from '../services/device/paint.js';
import { serverAddress } from '../services/device/serverAddress';
import { clearToken, readToken, saveToken } from '../services/device/token';
import { Failure } from '../services/failure.js';
import { openWork, scopeOf } from '../services/work.js';
import { loadCompany, setCompany, useCompanyStore } from './company.js';
import { apiWith, clock, connection, phoneShelf, publicApi, shelves } from './phone.js';

const USER = 'user';
const SIGNED_OUT = { user: null, work: null, locked: false, reopened: false };

/**
 * Who is signed in, and `work`: that sign-in's API client, queue and caches.
 * `reopened` marks a sign-in taken up from storage, and `expired` holds the e-mail of one that the server ended.
 */
export const useSignInStore = create(() => ({
  ready: false,
  failure: null,
  expired: null,
  inFront: true,
  ...SIGNED_OUT,
}));
const { getState, setState } = useSignInStore;

async function enter(user, token, reopened) {
  const api = apiWith({
    token,
    onSignedOut: () => getState().work?.api === api && leave({ expired: user.email }),
  });
  const work = await openWork({ user, api, shelves, clock, connection, location, newId, painted });
  const locked = reopened && Boolean(work.preferences.store.getState().biometric);
  setState({ user, work, reopened, locked, expired: null });
  work.catchUp();
}

/** Ends the sign-in on this phone. Its queue and any sale in doubt stay in storage for the same user's return. */
async function leave(state) {
  const { work } = getState();
  setState({ ...SIGNED_OUT, ...state });
  await Promise.all([work.close(), phoneShelf.remove([USER]), clearToken()]);
}

async function load() {
  if (!serverAddress) throw new Failure('no_server');
  const [user] = await Promise.all([phoneShelf.get(USER), loadCompany(), clock.load()]);
  // An iPhone keeps the token when the app is removed.
  const token = user ? await readToken() : await clearToken();
  if (token) await enter(user, token, true);
}

let restoring = null;
let watching = null;

/** Takes up the stored sign-in, once. A failed read signs nobody out, and can be tried again. */
export function restore() {
  watching ??= watchLink(connection.setLinked);
  restoring ??= watching.then(load).then(
    () => setState({ ready: true, failure: null }),
    (failure) => {
      restoring = null;
      setState({ failure });
    },
  );
  return restoring;
}

/** Starts the sign-in that the server has just granted. */
export async function admit({ token, user, company }) {
  await Promise.all([saveToken(token), setCompany(company), shelves.dropCaches(scopeOf(user))]);
  await phoneShelf.set(USER, user);
  await enter(user, token, false);
}

export async function signOut() {
  // Offline the server cannot be told. The token is gone from the phone either way, and expires by itself.
  getState()
    .work.api.signOut()
    .catch(() => {});
  await leave({ expired: null });
  await shelves.dropCaches();
}

/** Takes new roles and company settings from the server. Without an answer the stored ones stand. */
export async function refreshAccount() {
  const { work, user } = getState();
  const { company } = useCompanyStore.getState();
  try {
    if (!work)
      return company && (await setCompanyIfSame(await publicApi.lookUpCompany(company.productNumber)));
    const account = await work.api.account();
    if (getState().work !== work) return;
    if (JSON.stringify(account.user) !== JSON.stringify(user)) setState({ user: account.user });
    await Promise.all([setCompany(account.company), phoneShelf.set(USER, account.user)]);
  } catch {
    // It is asked again when the app next comes to the front or the network returns.
  }
}

const setCompanyIfSame = (company) =>
  company.id === useCompanyStore.getState().company?.id && setCompany(company);

/** Takes the fixes of the background task, which may have started the app with no screen. */
export async function recordFixes(fixes) {
  await restore();
  const { ready, work } = getState();
  if (!work) return ready && location.stop();
  await work.tracker.record(fixes);
  await work.queue.sendIfDue();
}
