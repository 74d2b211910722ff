import pino from 'pino';

/** Warnings and failures only. Fastify's own logger would slow every request, and record its caller and search. */
export const log = pino({ level: 'warn' }, process.stderr);
