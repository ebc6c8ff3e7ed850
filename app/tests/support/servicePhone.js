import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { createClient } from '../../src/services/api/client.js';
import { createClock } from '../../src/services/api/clock.js';
import { createConnection } from '../../src/services/api/connection.js';
import { createHttp } from '../../src/services/api/http.js';
import { createShelves } from '../../src/services/storage/shelves.js';
import { openWork } from '../../src/services/work.js';
import { memoryStorage } from './memoryStorage.js';

const lost = () => Promise.reject(new Error('Network Error'));

/** Ways for a request to fare. Each takes `send`, which passes it to the server and gives the reply. */
export const FATES = {
  delivered: (send) => send(),
  requestLost: lost,
  replyLost: (send) => send().then(lost),
  hangs: () => new Promise(() => {}),
  captivePortal: async () => ({ status: 200, headers: {}, data: '<html>Welcome aboard</html>' }),
  serverError: async () => ({
    status: 503,
    headers: { 'x-server-time': '1' },
    data: { code: 'unavailable' },
  }),
};

/**
 * The app's real services for one person, on the real server, with no screen.
 * Set `fate` to a function from a request's path to one of FATES, `skewMs` to put the phone's clock wrong, and
 * `painted` to hold up a frame.
 */
export async function servicePhone(world, person, { timing, values, adjust } = {}) {
  const { user } = await person.get('/me');
  const http = axios.getAdapter('http');
  const phone = { fate: () => null, painted: setImmediate, skewMs: 0, requests: [], locating: false, person };

  async function start(kept) {
    const storage = memoryStorage(kept);
    const adapter = async (request) => {
      if (storage.dead || !phone.connection.store.getState().linked) return lost();
      phone.requests.push(request.url);
      const reply = await (phone.fate(request.url, request) ?? FATES.delivered)(() => http(request));
      return storage.dead ? lost() : reply;
    };
    const shelves = createShelves(storage);
    const clock = createClock(shelves.kept('phone'), () => world.now() + phone.skewMs);
    const connection = createConnection({ clock, probe: () => api.health(), ...timing });
    if (phone.connection) connection.store.setState(phone.connection.store.getState());
    const onSignedOut = () => phone.work.close();
    const api = createClient(
      createHttp({ baseUrl: world.url, token: person.token, watcher: connection, adapter, onSignedOut }),
    );
    const location = {
      start: async () => (phone.locating = true),
      stop: async () => (phone.locating = false),
    };
    Object.assign(phone, { storage, clock, connection });
    await clock.load();
    const work = await openWork({
      user,
      api,
      shelves,
      clock,
      connection,
      location,
      newId: randomUUID,
      painted: () => phone.painted(),
      timing,
    });
    adjust?.(work);
    Object.assign(phone, work, { work, close });
  }

  async function close() {
    phone.connection.close();
    await phone.work.close();
  }

  /** Kills the app, so that only what was in storage is left, and starts it again. */
  phone.restart = async () => {
    phone.storage.dead = true;
    await close();
    await start(new Map(phone.storage.values));
  };
  phone.setOffline = (offline) => phone.connection.setLinked(!offline);
  phone.scan = (text) => phone.checker.check(text);
  phone.states = () => phone.queue.operations().map(({ state }) => state);
  await start(values);
  return phone;
}

/** A fate for the requests whose path starts so; the others are delivered. */
export const only = (start, fate) => (path) => (path.startsWith(start) ? fate : null);
