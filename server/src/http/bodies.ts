import type { FastifyInstance } from 'fastify';

import { limits, refuse } from '@gear-tracker/domain';

export const bodyLimits = {
  /** Outside a workspace, bodies are a few short fields. */
  plain: 64 * 1024,
  /** Room for a thousand items, each with the longest note. */
  workspace: 16 * 1024 * 1024,
};

const mostValues = 25 * limits.itemsPerAction;

/** Parsing and validating cost by the value, not by the byte, so values are counted first. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= mostValues) return false;
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length && values <= mostValues; at++) {
    const mark = json[at];
    if (mark === '"') inText = !inText;
    else if (mark === '\\') at++;
    else if (!inText && (mark === ',' || mark === '[' || mark === '{'))
      values++;
  }
  return values > mostValues;
}

const escapes = /\\\\|\\ud[89ab]\w\w\\ud[c-f]\w\w|(\\ud[89a-f]\w\w)/gi;

/** Half an emoji is valid JSON that PostgreSQL cannot store. It should not cost anyone their note. */
const withoutLoneSurrogates = (json: string): string =>
  json.replace(escapes, (escape, lone) => (lone ? '\uFFFD' : escape));

export function readJsonBodies(fastify: FastifyInstance): void {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many clients name a content type on every call, with a body or without.
      if (!json) return done(null, undefined);
      if (hasTooManyValues(json)) {
        return done(
          refuse.tooLarge(
            `This request holds too much. Send at most ${limits.itemsPerAction} items at a time.`,
          ),
        );
      }
      void parse(request, withoutLoneSurrogates(json), done);
    },
  );
  // Browsers and HTTP libraries give a POST without a body one of these types.
  fastify.addContentTypeParser<string>(
    ['text/plain', 'application/x-www-form-urlencoded'],
    { parseAs: 'string' },
    (_request, text, done) =>
      done(text ? refuse.invalid('body', 'Send the body as JSON.') : null),
  );
}
