import { createClient } from '../services/api/client.js';
import { createClock } from '../services/api/clock.js';
import { createConnection } from '../services/api/connection.js';
import { createHttp } from '../services/api/http.js';
import { serverAddress } from '../services/device/serverAddress';
import { storage } from '../services/device/storage.js';
import { createShelves } from '../services/storage/shelves.js';

// What there is one of on a phone, whoever is signed in.

export const shelves = createShelves(storage);
export const phoneShelf = shelves.kept('phone');
export const clock = createClock(phoneShelf);
export const connection = createConnection({ clock, probe: () => publicApi.health() });

/** An API client that speaks with one token, or with none. */
export const apiWith = (signIn) =>
  createClient(createHttp({ baseUrl: serverAddress, watcher: connection, ...signIn }));

export const publicApi = apiWith();
