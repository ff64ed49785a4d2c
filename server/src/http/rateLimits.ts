import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { countOf, MINUTE, Refusal } from '@gear-tracker/domain';

import { createTurns } from '@server/spine/turns';

import { findCaller } from './callers';
import { NotNow } from './errors';

interface Allowance {
  /** For one sender: the signed-in user, or else the network address. */
  perSender: number;
  /** For one sender and the `email` in the body. */
  perEmail: number;
  /** Whether a request that ended with this error, or with none, uses some up. */
  counts(error?: unknown): boolean;
  message: string;
}

const counting = { timeWindow: 15 * MINUTE, cache: 50_000 };

// A whole crew may share one address, so the tight limit is always on a single account.
export const allowances = {
  signIn: {
    perSender: 500,
    perEmail: 10,
    counts: error => error instanceof Refusal && error.status === 401,
    message: 'Too many wrong passwords.',
  },
  signUp: {
    perSender: 1000,
    perEmail: 20,
    counts: error => !error || error instanceof Refusal,
    message: 'Too many sign-ups from this network.',
  },
  mail: {
    perSender: 500,
    perEmail: 10,
    counts: error => !error,
    message: 'Too many emails were asked for.',
  },
} satisfies Record<string, Allowance>;

export type LimitName = keyof typeof allowances;

type Guard = <T>(request: FastifyRequest, run: () => Promise<T>) => Promise<T>;

const senderOf = (request: FastifyRequest): string =>
  findCaller(request)?.userId ?? normalizeIP(request.ip ?? '');

function senderAndEmailOf(request: FastifyRequest): string {
  const { email } = (request.body ?? {}) as { email?: string };
  // Without an address in the body, the path names what the mail is about.
  return `${senderOf(request)} ${email ?? JSON.stringify(request.params)}`;
}

function tooMany({ message }: Allowance, seconds: number): NotNow {
  const wait = countOf(Math.ceil(seconds / 60), 'minute');
  return new NotNow(
    429,
    { code: 'rate_limited', message: `${message} Try again in ${wait}.` },
    seconds,
  );
}

/** Counts in this process, for one route. */
export function createGuard(fastify: FastifyInstance, name: LimitName): Guard {
  const allowance: Allowance = allowances[name];
  const turns = createTurns();
  const counters = [
    { max: allowance.perSender, keyGenerator: senderOf },
    { max: allowance.perEmail, keyGenerator: senderAndEmailOf },
  ].map(options => fastify.createRateLimit({ ...counting, ...options }));

  // Counted first and given back after, so that guesses sent together cannot overrun the limit.
  // Taking turns keeps right passwords sent together from meeting it.
  return (request, run) =>
    turns(senderAndEmailOf(request), async () => {
      const charged: typeof counters = [];
      let counted = false;
      try {
        for (const counter of counters) {
          charged.push(counter);
          const state = await counter(request);
          if (!state.isAllowed && state.isExceeded)
            throw tooMany(allowance, state.ttlInSeconds);
        }
        const result = await run();
        counted = allowance.counts();
        return result;
      } catch (error) {
        counted = !(error instanceof NotNow) && allowance.counts(error);
        throw error;
      } finally {
        if (!counted)
          for (const counter of charged)
            await counter(request, { refund: true });
      }
    });
}
