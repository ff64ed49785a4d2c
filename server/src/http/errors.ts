import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';

import { type ErrorBody, Refusal, refuse } from '@gear-tracker/domain';

import { type Outage, outageOf } from '@server/db/outage';

/** A refusal of something that will work later. */
export class NotNow extends Refusal {
  constructor(
    status: 429 | 503,
    body: ErrorBody,
    readonly retryAfterSeconds: number,
  ) {
    super(status, body);
  }
}

export const unavailable = (message: string): NotNow =>
  new NotNow(503, { code: 'unavailable', message }, 5);

const outageMessages: Record<Outage, string> = {
  database: 'The server cannot reach its database. Try again in a moment.',
  storage:
    'The server cannot save, because its disk is full or failing. Tell whoever runs it, then try again.',
};

const unreadableMessages: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'This content type is not accepted here.',
};

function sizeOf(bytes: number): string {
  const kilobytes = bytes / 1024;
  return kilobytes < 1024 ? `${kilobytes} kB` : `${kilobytes / 1024} MB`;
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = sizeOf(request.routeOptions.bodyLimit);
    return refuse.tooLarge(`This request is over the limit of ${limit}.`);
  }
  if (status === 413) return refuse.tooLarge('This request is too large.');
  if (status === 403 || status === 404) return refuse.notFound('address');
  if (status < 500) {
    const message =
      unreadableMessages[error.code] ?? 'This request could not be read.';
    return new Refusal(400, { code: 'invalid', message });
  }

  const route = `${request.method} ${request.routeOptions.url}`;
  const outage = outageOf(error);
  if (outage) {
    const reason = error.message || error.code;
    request.log.warn({ route, reason }, `The ${outage} is unavailable`);
    return unavailable(outageMessages[outage]);
  }
  request.log.error({ route, err: error }, 'Request failed');
  return new Refusal(500, {
    code: 'internal',
    message: 'Something went wrong on the server. Try again.',
  });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (refusal instanceof NotNow)
    reply.header('retry-after', refusal.retryAfterSeconds);
  reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(refusal.body);
}

export function answerErrors(fastify: FastifyInstance): void {
  fastify.setErrorHandler(answerError);
  fastify.setNotFoundHandler((_request, reply) =>
    reply.code(404).send(refuse.notFound('address').body),
  );
}
