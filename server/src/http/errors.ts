import type { FastifyError, FastifyInstance } from 'fastify';

import { Refusal, refuse } from '@gear-tracker/domain';

function invalidRequest({
  validation = [],
  validationContext,
}: FastifyError): Refusal {
  if (validationContext === 'params') return refuse.notFound('record');
  const fields: Record<string, string> = {};
  for (const {
    instancePath,
    message = 'This is not valid.',
  } of validation.slice(0, 50)) {
    fields[
      instancePath.slice(1).replaceAll('/', '.') ||
        (validationContext ?? 'body')
    ] ??= message;
  }
  const [field, message] = Object.entries(fields)[0] ?? [];
  return new Refusal(400, {
    code: 'invalid',
    message: `${field}: ${message}`,
    fields,
  });
}

function toRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidRequest(error);
  const status = error.statusCode ?? 500;
  if (status === 413) return refuse.tooLarge('This request is too large.');
  return status < 500
    ? new Refusal(400, { code: 'invalid', message: error.message })
    : null;
}

export function answerErrors(fastify: FastifyInstance): void {
  fastify.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = toRefusal(error);
    reply.type('application/json; charset=utf-8');
    if (refusal) return reply.code(refusal.status).send(refusal.body);
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'Request failed',
    );
    return reply
      .code(500)
      .send({
        code: 'internal',
        message: 'Something went wrong on the server. Try again.',
      });
  });
  fastify.setNotFoundHandler((_request, reply) =>
    reply.code(404).send(refuse.notFound('address').body),
  );
}
