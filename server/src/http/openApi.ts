import type { SwaggerOptions } from '@fastify/swagger';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';

export const OPEN_API: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Kokomaru API', version: '1' },
    components: {
      securitySchemes: {
        install: {
          type: 'apiKey',
          in: 'header',
          name: 'Authorization',
          description: '`Install <uuid>`, with the id made at first launch',
        },
      },
    },
    security: [{ install: [] }],
  },
  transform: jsonSchemaTransform,
  transformObject: jsonSchemaTransformObject,
};
