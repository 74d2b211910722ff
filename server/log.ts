import pino from 'pino';

/** Not its other fields: PostgreSQL's `detail` quotes the row, which may be a driver's. */
const err = ({ name, message, stack, code }: NodeJS.ErrnoException) => ({ name, message, stack, code });

/** Warnings and failures only. Fastify's own logger would slow every request, and record its caller and search. */
export const log = pino({ level: 'warn', serializers: { err } }, process.stderr);
