import * as z from 'zod';

export const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string().describe('Fit to show to the user.'),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message for each field at fault.'),
  itemIds: z
    .array(z.string())
    .optional()
    .describe('The items that the refusal concerns.'),
  kitIds: z
    .array(z.string())
    .optional()
    .describe('The kits that the refusal concerns.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

type Details = Pick<ErrorBody, 'fields' | 'itemIds' | 'kitIds'> &
  Record<string, unknown>;

/** A deliberate "no", with the HTTP status and body that carry it. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export const refuse = {
  invalid: (field: string, message: string): Refusal =>
    new Refusal(400, {
      code: 'invalid',
      message,
      fields: { [field]: message },
    }),
  signedOut: (message = 'Sign in to continue.'): Refusal =>
    new Refusal(401, { code: 'unauthorized', message }),
  planLimit: (message: string): Refusal =>
    new Refusal(402, { code: 'plan_limit', message }),
  forbidden: (
    message = 'Your role does not allow this.',
    details?: Details,
  ): Refusal => new Refusal(403, { code: 'forbidden', message, ...details }),
  notFound: (what: string, details?: Details): Refusal =>
    new Refusal(404, {
      code: 'not_found',
      message: `That ${what} was not found.`,
      ...details,
    }),
  conflict: (code: string, message: string, details?: Details): Refusal =>
    new Refusal(409, { code, message, ...details }),
  tooLarge: (message: string): Refusal =>
    new Refusal(413, { code: 'too_large', message }),
};
