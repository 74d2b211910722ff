import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance } from 'fastify';
import { type Schema, isSchema } from 'yup';
import { version } from '../../package.json';

const asJsonSchema = (part: unknown) => (isSchema(part) ? convertSchema(part as Schema) : part);

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trip Cost Calculator', version },
      components: { securitySchemes: { operator: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, url }) => ({
      url,
      schema: Object.fromEntries(Object.entries(schema).map(([name, part]) => [name, asJsonSchema(part)])),
    }),
  });
  app.get('/openapi.json', { schema: { summary: 'This description' } }, async () => app.swagger());
}
