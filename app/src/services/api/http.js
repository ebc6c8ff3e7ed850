import axios from 'axios';
import { Failure } from '../failure.js';

const TIMEOUT_MS = 10_000;
// These say nothing of an earlier try with the same key, so they leave its outcome open.
const INCONCLUSIVE = [401, 408, 429];

/**
 * The one Axios wrapper. It is made for each sign-in with that sign-in's token, so nothing crosses between users.
 * @param {object} options `watcher` hears of every answer and every silence
 * @returns {(request: object) => Promise<object>} gives the reply's body, or throws a Failure
 */
export function createHttp({ baseUrl, token, watcher, onSignedOut, adapter }) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    // The API uses no cookies, and in a browser Axios would wait for one to be looked up before each request.
    withXSRFToken: false,
    adapter,
  });
  function sign(request) {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  }
  client.interceptors.request.use(sign, null, { synchronous: true });

  return async (request) => {
    const sentAt = Date.now();
    const { status, headers, data } = await client.request(request).catch(() => ({}));
    const serverTime = Number(headers?.['x-server-time']);
    // A captive portal or a proxy can answer with any status, but not with our header.
    if (!serverTime || status >= 500 || typeof data !== 'object') {
      watcher?.silence();
      throw new Failure(serverTime && status >= 500 ? 'unavailable' : 'no_answer');
    }
    watcher?.answer({ serverTime, sentAt });
    if (status < 300) return data;
    if (status === 401) onSignedOut?.();
    const { code, message, facts } = data;
    throw new Failure(code, { message, facts, status, definite: !INCONCLUSIVE.includes(status) });
  };
}
