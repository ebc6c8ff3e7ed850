import rateLimit from '@fastify/rate-limit';
import { Refusal } from '#rules/refusal';
import { callersIn } from '../auth/callers.js';
import { checked } from './input.js';

/**
 * Serves a table of routes. A route is `{method, url, access, handle}`, with optional `body` and `query`
 * schemas, `status` and `bodyLimit`. `access` is "public", "user" (anyone signed in) or a list of roles.
 * `handle(call)` returns the reply, or throws a Refusal.
 */
export async function api(server, { routes, store, settings, clock }) {
  await server.register(rateLimit, { global: false });
  const limitRate = server.rateLimit({
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => String(request.user.id),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  server.decorateRequest('user', null);
  server.addHook('onSend', (request, reply, payload, done) => {
    // Phones set their clock by this, and know a captive portal's page by its absence.
    reply.header('x-server-time', clock()).header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  const callerOf = callersIn(store, clock);
  const admit = (access) =>
    async function (request, reply) {
      request.user = await callerOf(request.headers.authorization);
      await limitRate.call(this, request, reply);
      if (access !== 'user') requireRole(request.user, access);
    };

  for (const { method, url, access, body, query, status = 200, bodyLimit, handle } of routes) {
    server.route({
      method,
      url,
      bodyLimit,
      compress: method === 'GET' ? undefined : false,
      onRequest: access === 'public' ? [] : [admit(access)],
      handler: async (request, reply) =>
        handle({
          store,
          settings,
          request,
          reply: reply.code(status),
          user: request.user,
          params: request.params,
          body: body && checked(body, request.body, 'body'),
          query: query && checked(query, request.query, 'query'),
          now: clock(),
        }),
    });
  }
}

/** Refuses a user who holds none of the roles. */
export function requireRole(user, roles) {
  if (!roles.some((role) => user.roles.includes(role))) throw new Refusal('forbidden');
}
