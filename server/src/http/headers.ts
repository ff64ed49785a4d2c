import type { FastifyInstance } from 'fastify';

import type { Settings } from '@server/settings';

// Nothing here upgrades requests to HTTPS, which would break a server on a plain LAN address.
const contentPolicy = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const always = {
  'cache-control': 'no-store',
  'content-security-policy': contentPolicy,
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

const overHttps = {
  'cross-origin-opener-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000',
};

/** Worked out once, since every scan pays for it. A route may replace any of them. */
export function sendSafeHeaders(
  fastify: FastifyInstance,
  { publicUrl }: Settings,
): void {
  const headers = {
    ...always,
    ...(publicUrl?.startsWith('https:') && overHttps),
  };
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
