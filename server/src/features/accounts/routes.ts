import * as z from 'zod';

import {
  meSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  tokenSchema,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';

import { describeMe } from './me';
import { signIn, signUp } from './passwords';
import {
  clearSessionCookie,
  deliverSession,
  presentedRefreshToken,
} from './sessionCookie';
import { endSession, refreshSession } from './sessions';

const refreshSchema = z
  .object({ refreshToken: tokenSchema.optional() })
  .nullish();

export function accountRoutes(api: Api): void {
  api.open({
    method: 'POST',
    url: '/auth/signup',
    summary: 'Create an account',
    limit: 'signUp',
    body: signUpSchema,
    status: 201,
    reply: signedInSchema,
    handle: async (services, input) =>
      deliverSession(input, await signUp(services, input.body)),
  });
  api.open({
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in with a password',
    limit: 'signIn',
    body: signInSchema,
    reply: signedInSchema,
    handle: async (services, input) =>
      deliverSession(input, await signIn(services, input.body)),
  });
  api.open({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    body: refreshSchema,
    reply: signedInSchema,
    handle: async (services, input) =>
      deliverSession(
        input,
        await refreshSession(services, presentedRefreshToken(input)),
      ),
  });
  api.open({
    method: 'POST',
    url: '/auth/logout',
    summary: 'End the session of a refresh token',
    body: refreshSchema,
    async handle(services, input) {
      await endSession(services, presentedRefreshToken(input));
      clearSessionCookie(input);
    },
  });
  api.account({
    method: 'GET',
    url: '/me',
    summary: 'Get the signed-in user and their workspaces',
    reply: meSchema,
    handle: services => describeMe(services, services.caller.userId),
  });
}
