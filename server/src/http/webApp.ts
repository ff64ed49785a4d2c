import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const hidden = { schema: { hide: true } };

/** Serves the built web app under /app/. Any path in it that is not a file opens the app. */
export async function serveWebApp(
  fastify: FastifyInstance,
  root: string,
): Promise<void> {
  await fastify.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
  });
  for (const url of ['/', '/app'])
    fastify.get(url, hidden, (_request, reply) => reply.redirect('/app/'));
  fastify.get<{ Params: { '*': string } }>(
    '/app/*',
    hidden,
    (request, reply) => {
      const path = request.params['*'];
      // Names under assets/ carry a hash of their content.
      const caching = path.startsWith('assets/')
        ? { immutable: true, maxAge: '1y' }
        : { maxAge: 0 };
      return reply.sendFile(extname(path) ? path : 'index.html', caching);
    },
  );
}
