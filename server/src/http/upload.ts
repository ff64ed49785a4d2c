import multipart from '@fastify/multipart';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { type Refusal, refuse } from '@gear-tracker/domain';

import { type Api, createApi } from './api';

/** Room for the boundaries and headers around the file. */
const envelopeBytes = 64 * 1024;

const fileForm = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

/** Only the routes that `addRoutes` adds accept multipart bodies. */
export function withUploads(api: Api, addRoutes: (api: Api) => void): void {
  api.fastify.register(async scope => {
    await scope.register(multipart);
    addRoutes(createApi(scope, api.services));
  });
}

/** The `options` of a route that takes a multipart `file`. They put it in the OpenAPI document. */
export const uploadOptions: RouteShorthandOptions = {
  config: {
    swaggerTransform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const consumes = ['multipart/form-data'];
      return { url, schema: { ...schema, consumes, body: fileForm } };
    },
  },
};

/** The bytes of the request's one file. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Buffer> {
  const tooLarge = (): Refusal =>
    refuse.tooLarge(`This file is over the limit of ${maxBytes / 2 ** 20} MB.`);
  const missing = (): Refusal =>
    refuse.invalid('file', 'Send the file as the multipart field "file".');
  if (Number(request.headers['content-length']) > maxBytes + envelopeBytes)
    throw tooLarge();

  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file({ limits });
    const bytes = await part?.toBuffer();
    if (part?.file.truncated) throw new RequestFileTooLargeError();
    if (bytes) return bytes;
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) throw tooLarge();
  }
  throw missing();
}
