import type { FastifyServerOptions } from 'fastify';

/** Warnings and errors as JSON lines, with none of what a request carried. */
export const logger: FastifyServerOptions['logger'] = {
  level: 'warn',
  serializers: {
    req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
    // A database error's other fields quote the row that it is about.
    err: ({ name, message, stack = '', code }) => ({
      type: name,
      message,
      stack,
      code,
    }),
  },
  // The console ignores a failed write, so a log on a full disk cannot end the process.
  stream: { write: line => console.error(line.trimEnd()) },
};
