import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { type Schema, isSchema } from 'yup';
import { version } from '../../package.json';
import { ERROR } from './errorShape';
import type { Shape } from './shapes';

declare module 'fastify' {
  interface FastifySchema {
    /** For the description alone: each status's JSON, or what it means where it has none. */
    replies?: Record<number, Shape | string>;
    /** The body is a file. */
    takesFile?: boolean;
  }
}

const FILE = { consumes: ['application/octet-stream'], body: { type: 'string', format: 'binary' } };

const asJsonSchema = (part: unknown) => (isSchema(part) ? convertSchema(part as Schema) : part);

function describe({ replies, takesFile, ...schema }: FastifySchema) {
  const known = Object.entries(replies ?? {}).map(([status, reply]) => [
    status,
    typeof reply === 'string'
      ? { description: reply, type: 'null' }
      : { description: 'The answer', ...reply },
  ]);
  return {
    ...Object.fromEntries(Object.entries(schema).map(([name, part]) => [name, asJsonSchema(part)])),
    ...(takesFile && FILE),
    response: { ...Object.fromEntries(known), default: { ...ERROR, description: 'A refusal or a failure' } },
  };
}

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trip Cost', version },
      components: {
        securitySchemes: {
          operator: { type: 'http', scheme: 'bearer' },
          driver: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        },
      },
    },
    transform: ({ schema = {}, url }) => ({ url, schema: describe(schema) }),
  });
}
