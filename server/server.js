import { existsSync } from 'node:fs';
import { join } from 'node:path';
import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { Refusal } from '#rules/refusal';
import { api } from './http/api.js';
import { answerError, loggedError } from './http/errors.js';
import { webApp } from './http/webApp.js';
import { routes } from './routes.js';

const BUILT_APP = join(import.meta.dirname, '..', 'dist');

/** The HTTP server, not yet listening. It serves the browser app too, where `webRoot` holds a build. */
export async function buildServer({ store, settings, clock = Date.now, webRoot = BUILT_APP }) {
  const server = Fastify({
    logger: { level: settings.logLevel, serializers: { err: loggedError } },
    // The stock request log holds the address, whose query can hold a ticket code or a sign-on code.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: 64 * 1024,
    requestTimeout: 60_000,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: answerError,
  });

  // A call that takes nothing may come with any content type and no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );

  server.setErrorHandler(answerError);
  server.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  if (server.log.isLevelEnabled('debug')) {
    server.addHook(
      'onResponse',
      async ({ log, method, routeOptions, ip, user }, { statusCode, elapsedTime }) => {
        log.debug(
          { method, route: routeOptions.url, ip, userId: user?.id, statusCode, elapsedTime },
          'request',
        );
      },
    );
  }

  await server.register(compress, { globalDecompression: false });
  await server.register(api, { routes, store, settings, clock });
  if (existsSync(join(webRoot, 'index.html'))) await server.register(webApp, { root: webRoot });
  return server;
}
