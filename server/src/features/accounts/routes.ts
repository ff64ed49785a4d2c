import * as z from 'zod';

import {
  meSchema,
  passwordChangeSchema,
  profileSchema,
  signedInSchema,
  signInLinkRequestSchema,
  signInLinkSentSchema,
  signInSchema,
  signUpSchema,
  tokenSchema,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';

import { describeMe, rename } from './me';
import { changePassword, signIn, signUp } from './passwords';
import {
  clearSessionCookie,
  deliverSession,
  presentedRefreshToken,
} from './sessionCookie';
import { endSession, refreshSession } from './sessions';
import { mailSignInLink, signInWithLink } from './signInLinks';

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
    url: '/auth/magic',
    summary: 'Mail a link that signs in, or signs up',
    limit: 'mail',
    body: signInLinkRequestSchema,
    reply: signInLinkSentSchema,
    handle: (services, { body }) => mailSignInLink(services, body.email),
  });
  api.open({
    method: 'POST',
    url: '/auth/magic/verify',
    summary: 'Sign in with the token of a mailed link',
    body: z.object({ token: tokenSchema }),
    reply: signedInSchema,
    handle: async (services, input) =>
      deliverSession(input, await signInWithLink(services, input.body.token)),
  });
  api.account({
    method: 'POST',
    url: '/auth/password',
    summary: 'Set a new password, and end other sessions',
    limit: 'signIn',
    body: passwordChangeSchema,
    handle: (services, { body }) =>
      changePassword(services, services.caller, body),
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
  api.account({
    method: 'PATCH',
    url: '/me',
    summary: 'Change your name, in all your workspaces',
    body: profileSchema,
    reply: meSchema,
    handle: (services, { body }) =>
      rename(services, services.caller.userId, body.displayName),
  });
}
