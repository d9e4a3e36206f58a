import swagger from '@fastify/swagger';
import { ErrorBody } from '@tryon/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { description, version } from '../../package.json';
import { PUBLIC, type Api } from './api';

declare module 'fastify' {
  interface FastifySchema {
    /** The fields beside `file` of a route that calls readUpload(). It only documents them. */
    upload?: z.ZodObject;
    /** The route answers with a picture's bytes. */
    picture?: boolean;
  }
}

const PICTURE = { 200: { description: 'A picture', content: { 'image/*': { schema: z.file() } } } };

export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ai Clothes Try On', description, version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema: { upload, picture, ...schema } = {}, ...rest }) {
      const form = upload && { consumes: ['multipart/form-data'], body: upload.extend({ file: z.file() }) };
      return jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          ...form,
          security: rest.route.config?.public ? [] : [{ session: [] }],
          response: {
            ...(picture ? PICTURE : (schema.response as object)),
            default: ErrorBody.describe('A refusal or a failure'),
          },
        },
      });
    },
  });
  api.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, async () => api.swagger());
}
