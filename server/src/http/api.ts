import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteOptions,
  RouteShorthandOptions,
} from 'fastify';
import * as z from 'zod';

import {
  errorBodySchema,
  idempotencyKeySchema,
  idSchema,
  refuse,
} from '@gear-tracker/domain';

import { inSnapshot } from '@server/db';
import { admit, demand, type Requirement } from '@server/spine/admit';
import type {
  ReadContext,
  Services,
  WriteContext,
} from '@server/spine/context';
import type { Caller } from '@server/spine/vault';
import { write } from '@server/spine/write';

import { bodyLimits } from './bodies';
import { authenticateWith, callerOf, workspaceIdOf } from './callers';
import { createGuard, type LimitName } from './rateLimits';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Input<Body, Query> {
  /** The path's `:id`. */
  id: string;
  body: Body;
  query: Query;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Endpoint<Body, Query, Reply> {
  url: string;
  summary: string;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  reply?: z.ZodType<Reply>;
  status?: number;
  /** The rate limit. Every route that sends mail takes `mail`. */
  limit?: LimitName;
  /** Fastify's own route options, such as a body limit. */
  options?: RouteShorthandOptions;
}

type Handler<Context, Body, Query, Reply> = (
  context: Context,
  input: Input<Body, Query>,
) => Promise<NoInfer<Reply>>;

/** The four kinds of route. Each says who may call it, so none can forget to. */
export interface Api {
  fastify: FastifyInstance;
  services: Services;
  /** For anyone. */
  open<B, Q, R>(
    endpoint: Endpoint<B, Q, R> & {
      method: Method;
      handle: Handler<Services, B, Q, R>;
    },
  ): void;
  /** For anyone who is signed in, outside any workspace. */
  account<B, Q, R>(
    endpoint: Endpoint<B, Q, R> & {
      method: Method;
      handle: Handler<Services & { caller: Caller }, B, Q, R>;
    },
  ): void;
  /** For members, without the workspace's lock. With `snapshot`, its queries see one state. */
  read<B, Q, R>(
    endpoint: Endpoint<B, Q, R> & {
      method?: Method;
      permission: Requirement;
      snapshot?: boolean;
      handle: Handler<ReadContext, B, Q, R>;
    },
  ): void;
  /** For members, inside the write helper's transaction. */
  write<B, Q, R>(
    endpoint: Endpoint<B, Q, R> & {
      method: Method;
      permission: Requirement;
      secret?: boolean;
      handle: Handler<WriteContext, B, Q, R>;
    },
  ): void;
}

const workspaceHeaders = z.object({
  'x-workspace-id': z.string('Send the X-Workspace-Id header.'),
});
const writeHeaders = workspaceHeaders.extend({
  'idempotency-key': idempotencyKeySchema.optional(),
});

/** Runs a request's change through the write helper. A route that must do slow work first calls this itself. */
export async function answerWithWrite(
  services: Services,
  { request, reply }: Pick<Input<unknown, unknown>, 'request' | 'reply'>,
  options: { permission: Requirement; status?: number; secret?: boolean },
  apply: (context: WriteContext) => Promise<unknown>,
): Promise<string> {
  const answer = await write(
    services,
    {
      caller: callerOf(request),
      workspaceId: workspaceIdOf(request),
      route: `${request.method} ${request.url.split('?')[0]}`,
      idempotencyKey: request.headers['idempotency-key'] as string | undefined,
      permission: options.permission,
      status: options.status ?? 200,
      secret: options.secret,
    },
    apply,
  );
  reply.code(answer.status).type('application/json; charset=utf-8');
  return answer.json;
}

export function createApi(fastify: FastifyInstance, services: Services): Api {
  const authenticate = authenticateWith(services.vault);

  function register<B, Q, R>(
    endpoint: Endpoint<B, Q, R> & { method?: Method; permission?: Requirement },
    access: { signedIn: boolean; headers?: z.ZodType },
    run: (input: Input<B, Q>) => Promise<unknown>,
  ): void {
    const {
      method = 'GET',
      url,
      summary,
      body,
      query,
      status = 200,
      permission,
    } = endpoint;
    const params = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [
      name,
      idSchema,
    ]);
    const guard = endpoint.limit && createGuard(fastify, endpoint.limit);
    fastify.route({
      bodyLimit: access.headers ? bodyLimits.workspace : bodyLimits.plain,
      // Replies to writes are small, and someone is waiting for them.
      ...(method !== 'GET' && { compress: false }),
      ...endpoint.options,
      method,
      url,
      onRequest: access.signedIn ? [authenticate] : [],
      schema: {
        ...endpoint.options?.schema,
        summary,
        tags: [url.split(/[/.]/)[1] ?? ''],
        security: access.signedIn ? [{ bearer: [] }] : [],
        ...(permission && {
          description: `Needs ${[permission].flat().join(' or ')}.`,
        }),
        ...(access.headers && { headers: access.headers }),
        ...(params.length && { params: z.object(Object.fromEntries(params)) }),
        ...(body && { body }),
        ...(query && { querystring: query }),
        response: {
          [status]: endpoint.reply ?? z.unknown(),
          default: errorBodySchema,
        },
      },
      async handler(request, reply) {
        const { id = '' } = request.params as { id?: string };
        reply.code(status);
        const input = {
          id,
          body: request.body as B,
          query: request.query as Q,
          request,
          reply,
        };
        return (
          (await (guard ? guard(request, () => run(input)) : run(input))) ?? {}
        );
      },
    } satisfies RouteOptions);
  }

  return {
    fastify,
    services,
    open: endpoint =>
      register(endpoint, { signedIn: false }, input =>
        endpoint.handle(services, input),
      ),
    account: endpoint =>
      register(endpoint, { signedIn: true }, async input => {
        const caller = callerOf(input.request);
        const session = await services.db
          .selectFrom('sessions')
          .select('id')
          .where('id', '=', caller.sessionId)
          .executeTakeFirst();
        if (!session) throw refuse.signedOut();
        return endpoint.handle({ ...services, caller }, input);
      }),
    read: endpoint =>
      register(
        endpoint,
        { signedIn: true, headers: workspaceHeaders },
        input => {
          async function run(db: Services['db']): Promise<unknown> {
            const context = await admit(
              services,
              db,
              callerOf(input.request),
              workspaceIdOf(input.request),
            );
            demand(context, endpoint.permission);
            return endpoint.handle(context, input);
          }
          return endpoint.snapshot
            ? inSnapshot(services.db, run)
            : run(services.db);
        },
      ),
    write: endpoint =>
      register(endpoint, { signedIn: true, headers: writeHeaders }, input =>
        answerWithWrite(services, input, endpoint, context =>
          endpoint.handle(context, input),
        ),
      ),
  };
}
