import type { FastifySchemaCompiler } from 'fastify';
import { type AnyObjectSchema, ValidationError } from 'yup';
import { Refusal } from '../imports/Refusal';

/** Routes declare their `querystring` and `params` with yup. Keys that it does not name are dropped. */
export const validateWithYup: FastifySchemaCompiler<AnyObjectSchema> = ({ schema }) => {
  const names = Object.keys(schema.fields);
  return (input: Record<string, unknown> | null) => {
    try {
      return { value: schema.validateSync(Object.fromEntries(names.map(name => [name, input?.[name]]))) };
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      // yup's own words for a wrong type repeat the input.
      const message = error.type === 'typeError' ? `${error.path} is not of the right type` : error.message;
      return { error: new Refusal(`${message}.`, { status: 400 }) };
    }
  };
};
