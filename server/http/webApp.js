import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

// The page may reach no host but ours. React Native for Web writes its styles inline, and the scanner is wasm.
const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the browser build. Files with a hash in their name never change, so browsers may keep them. */
export async function webApp(server, { root }) {
  await server.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: POLICY } });
  await server.register(serveFiles, { root, cacheControl: false, preCompressed: true });
  server.addHook('onSend', async (request, reply) => {
    const hashed = reply.statusCode < 400 && /[.-][\da-f]{32}\./.test(request.url);
    reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    // Otherwise a proxy could hand a compressed file to a browser that cannot read it.
    reply.header('vary', 'accept-encoding');
  });
}
