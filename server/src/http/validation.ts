import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

import { Refusal, refuse } from '@gear-tracker/domain';

const mostFields = 50;

const unitOf = (origin: string): string =>
  ({ string: ' characters', array: ' entries' })[origin] ?? '';

const typeNames: Record<string, string> = {
  array: 'a list',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  object: 'a JSON object',
  string: 'text',
};

/** For checks whose schema has no message of its own. */
function plainMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined
        ? 'This is required.'
        : `This must be ${typeNames[issue.expected] ?? 'of another type'}.`;
    case 'too_big':
      return `Use at most ${issue.maximum}${unitOf(issue.origin)}.`;
    case 'too_small':
      return issue.minimum === 1 && unitOf(issue.origin)
        ? 'This cannot be empty.'
        : `Use at least ${issue.minimum}${unitOf(issue.origin)}.`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    default:
      return 'This is not valid.';
  }
}

/** `['items', 0, 'photoKeys']` reads as "Photo keys". */
function labelOf(path: readonly PropertyKey[]): string {
  const name = path.filter(step => typeof step === 'string').at(-1) ?? 'body';
  const words = name.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function refusalFor({ issues }: z.ZodError, part: string): Refusal {
  if (part === 'params') return refuse.notFound('record');
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, mostFields))
    fields[path.join('.') || part] ??= message;
  const { path, message } = issues[0] as z.core.$ZodIssue;
  return new Refusal(400, {
    code: 'invalid',
    message: `${labelOf(path)}: ${message}`,
    fields,
  });
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  input => {
    const { data, error } = schema.safeParse(input, { error: plainMessage });
    if (error) return { error: refusalFor(error, httpPart) };
    // Given new headers, Fastify would copy them all on every later look at one.
    return httpPart === 'headers' || { value: data };
  };
