/** JSON Schema, for describing replies. Fastify neither checks nor serialises with it. */
export type Shape = Record<string, unknown>;

export const TEXT: Shape = { type: 'string' };
export const NUMBER: Shape = { type: 'number' };
export const WHOLE: Shape = { type: 'integer' };
export const FLAG: Shape = { type: 'boolean' };
export const DAY: Shape = { type: 'string', format: 'date' };
export const TIME: Shape = { type: 'string', format: 'date-time' };

export const listOf = (items: Shape): Shape => ({ type: 'array', items });

export const mapOf = (values: Shape): Shape => ({ type: 'object', additionalProperties: values });

export const oneOf = (...words: string[]): Shape => ({ type: 'string', enum: words });

export const orNull = (shape: Shape): Shape => ({ anyOf: [shape, { type: 'null' }] });

type OptionalKey<Reply> = { [Key in keyof Reply]-?: undefined extends Reply[Key] ? Key : never }[keyof Reply];

/** It compiles only if it names every field of the type, each on its own side. */
export const fieldsOf = <Reply>(
  required: Record<Exclude<keyof Reply, OptionalKey<Reply>>, Shape>,
  ...[optional]: [OptionalKey<Reply>] extends [never] ? [] : [Record<OptionalKey<Reply>, Shape>]
): Shape => ({ type: 'object', properties: { ...required, ...optional }, required: Object.keys(required) });
