import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../Refusal';
import { JOBS, type Jobs } from './jobs';

const { name, args } = workerData as { name: keyof Jobs; args: unknown[] };

(JOBS[name] as (...values: unknown[]) => Promise<unknown>)(...args).then(
  value => parentPort?.postMessage({ value }),
  (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ refusal: { message: error.message, details: error.details } });
  },
);
