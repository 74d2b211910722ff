import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { type Schema, array, isSchema, object, string } from 'yup';
import { version } from '../../package.json';

declare module 'fastify' {
  interface FastifySchema {
    /** What each status means, for the description alone. */
    replies?: Record<number, string>;
    /** The body is a file. */
    takesFile?: boolean;
  }
}

const choice = object({ value: string(), label: string() });

const ERROR = convertSchema(
  object({
    message: string().required(),
    problems: array(string()),
    questions: array(object({ name: string(), text: string(), choices: array(choice) })),
  }),
);

const FILE = { consumes: ['application/octet-stream'], body: { type: 'string', format: 'binary' } };

const asJsonSchema = (part: unknown) => (isSchema(part) ? convertSchema(part as Schema) : part);

function describe({ replies, takesFile, ...schema }: FastifySchema) {
  const known = Object.entries({ 200: 'The answer', ...replies }).map(([status, description]) => [
    status,
    status === '304' ? { description, type: 'null' } : { description },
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
