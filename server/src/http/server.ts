import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { MINUTE } from '@gear-tracker/domain';

import { featureRoutes } from '@server/features';
import type { Services } from '@server/spine/context';

import { version } from '../../package.json';
import { createApi } from './api';
import { bodyLimits, readJsonBodies } from './bodies';
import { closeLiveSockets, drainOnClose } from './drain';
import { answerError, answerErrors } from './errors';
import { sendSafeHeaders } from './headers';
import { logger } from './log';
import { compileValidator } from './validation';
import { serveWebApp } from './webApp';

export async function buildServer(
  services: Services,
  webRoot: string | undefined,
): Promise<FastifyInstance> {
  const fastify = Fastify({
    logger,
    trustProxy: services.settings.trustedProxies,
    bodyLimit: bodyLimits.plain,
    // Long enough for the largest photo on a poor connection.
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  fastify.setValidatorCompiler(compileValidator);
  // Replies are built field by field and typed against their schema, so they are not parsed again.
  fastify.setSerializerCompiler(() => data => JSON.stringify(data));
  answerErrors(fastify);
  readJsonBodies(fastify);
  sendSafeHeaders(fastify, services.settings);
  drainOnClose(fastify);

  await fastify.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 8 * 1024,
    globalDecompression: false,
  });
  await fastify.register(rateLimit, { global: false });
  await fastify.register(cookie, { hook: false });
  await fastify.register(websocket, {
    options: { maxPayload: 4096 },
    preClose: closeLiveSockets,
  });
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gear Tracker', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });

  const api = createApi(fastify, services);
  api.open({
    method: 'GET',
    url: '/health',
    summary: 'Check that the server and its database answer',
    async handle({ db }) {
      await db.selectFrom('workspaces').select('id').limit(1).execute();
      return { status: 'ok' };
    },
  });
  api.open({
    method: 'GET',
    url: '/openapi.json',
    summary: 'Get this document',
    handle: async () => fastify.swagger(),
  });
  for (const addRoutes of featureRoutes) addRoutes(api);
  if (webRoot) await serveWebApp(fastify, webRoot);
  return fastify;
}
