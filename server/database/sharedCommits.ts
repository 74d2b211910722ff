import { setImmediate } from 'node:timers/promises';
import type { Database } from './schema';

type Job<Result> = (transaction: Database) => Promise<Result>;

/** Runs the jobs that arrive together in one transaction, so that they wait for the disk once. They fail together too. */
export function sharedCommits<Result>(db: Database): (job: Job<Result>) => Promise<Result> {
  let next: { jobs: Job<Result>[]; results: Promise<Result[]> } | undefined;

  async function commit(jobs: Job<Result>[]) {
    await setImmediate();
    next = undefined;
    return db.transaction().execute(async transaction => {
      const results: Result[] = [];
      for (const job of jobs) results.push(await job(transaction));
      return results;
    });
  }

  return async job => {
    const jobs = next?.jobs ?? [];
    const index = jobs.push(job) - 1;
    next ??= { jobs, results: commit(jobs) };
    return (await next.results)[index];
  };
}
