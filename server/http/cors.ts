import type { FastifyInstance } from 'fastify';

const PREFLIGHT = {
  'access-control-allow-methods': 'GET, POST, DELETE',
  // The wildcard alone leaves this one out.
  'access-control-allow-headers': 'authorization, *',
  'access-control-max-age': '86400',
};

/** No route takes a cookie, so any page may call. @fastify/cors costs a table a twentieth of its rate. */
export function allowAnyOrigin(app: FastifyInstance): void {
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('access-control-allow-origin', '*').header('access-control-expose-headers', 'etag');
    done();
  });
  app.options('*', { schema: { hide: true } }, (_, reply) => reply.code(204).headers(PREFLIGHT).send());
}
