import type { SerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { cookieSessionHeader, type SignedIn } from '@gear-tracker/domain';

import { refreshTokenLife, type Session } from './sessions';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

const cookieName = 'gear_session';

// Another site cannot send a custom header, so it cannot make a browser use the cookie.
const usesCookie = (request: FastifyRequest): boolean =>
  cookieSessionHeader in request.headers;

function setCookie(
  { request, reply }: Exchange,
  value: string,
  maxAge: number,
): void {
  const secure =
    request.protocol === 'https' ||
    request.headers.origin?.startsWith('https:') === true;
  const options: SerializeOptions = {
    httpOnly: true,
    sameSite: 'strict',
    path: '/auth',
    secure,
    maxAge,
  };
  reply.header(
    'set-cookie',
    request.server.serializeCookie(cookieName, value, options),
  );
}

export function deliverSession(exchange: Exchange, session: Session): SignedIn {
  if (!usesCookie(exchange.request)) return session;
  setCookie(exchange, session.refreshToken, refreshTokenLife / 1000);
  return { accessToken: session.accessToken, user: session.user };
}

export function presentedRefreshToken({
  request,
  body,
}: Exchange & { body?: { refreshToken?: string } | null }): string {
  const fromCookie = usesCookie(request)
    ? request.server.parseCookie(request.headers.cookie ?? '')[cookieName]
    : undefined;
  return body?.refreshToken ?? fromCookie ?? '';
}

export function clearSessionCookie(exchange: Exchange): void {
  if (usesCookie(exchange.request)) setCookie(exchange, '', 0);
}
