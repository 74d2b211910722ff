import type { FastifySchemaCompiler } from 'fastify';
import { type AnyObjectSchema, ValidationError } from 'yup';
import { Refusal } from '../Refusal';

function validate(schema: AnyObjectSchema, input: Record<string, unknown>) {
  try {
    return { value: schema.validateSync(input) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // yup's own words for a wrong type repeat the input.
    const message = error.type === 'typeError' ? `${error.path} is not of the right type` : error.message;
    return { error: new Refusal(`${message}.`, { status: 400 }) };
  }
}

/** Routes declare their `querystring`, `params` and `body` with yup. Keys that it does not name are dropped. */
export const validateWithYup: FastifySchemaCompiler<AnyObjectSchema> = ({ schema }) => {
  const names = Object.keys(schema.fields);
  // Most requests have no query, and yup takes half as long as all the rest of one.
  const ofNothing = validate(schema, {});
  Object.freeze(ofNothing.value);
  return (input: Record<string, unknown> | null) =>
    input && names.some(name => input[name] !== undefined)
      ? validate(schema, Object.fromEntries(names.map(name => [name, input[name]])))
      : ofNothing;
};
