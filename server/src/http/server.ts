import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { featureRoutes } from '@server/features';
import type { Services } from '@server/spine/context';

import { version } from '../../package.json';
import { createApi } from './api';
import { answerErrors } from './errors';
import { serveWebApp } from './webApp';

export async function buildServer(
  services: Services,
  webRoot: string | undefined,
): Promise<FastifyInstance> {
  const fastify = Fastify({ logger: { level: 'warn' } });
  fastify.setValidatorCompiler(validatorCompiler);
  // Replies are built field by field and typed against their schema, so they are not parsed again.
  fastify.setSerializerCompiler(() => data => JSON.stringify(data));
  answerErrors(fastify);

  await fastify.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await fastify.register(cookie, { hook: false });
  await fastify.register(websocket, { options: { maxPayload: 4096 } });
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
