import type { FastifyRequest, onRequestHookHandler } from 'fastify';

import { refuse } from '@gear-tracker/domain';

import type { Caller, Vault } from '@server/spine/vault';

const callers = new WeakMap<FastifyRequest, Caller>();

/** Undefined on a route that is open to anyone. */
export const findCaller = (request: FastifyRequest): Caller | undefined =>
  callers.get(request);

export const callerOf = (request: FastifyRequest): Caller =>
  findCaller(request) as Caller;

export const workspaceIdOf = (request: FastifyRequest): string =>
  (request.headers['x-workspace-id'] as string).toUpperCase();

/** Runs before the body is read, so that a stranger cannot make us parse one. */
export const authenticateWith =
  (vault: Vault): onRequestHookHandler =>
  (request, _reply, done) => {
    const [, token] =
      /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw refuse.signedOut();
    callers.set(request, vault.readAccessToken(token));
    done();
  };
