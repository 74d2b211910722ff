import type { Database } from './schema';
import { together } from './together';

type Job<Result> = (transaction: Database) => Promise<Result>;

/** Runs the jobs that arrive together in one transaction, so that they wait for the disk once. */
export const sharedCommits = <Result>(db: Database): ((job: Job<Result>) => Promise<Result>) =>
  together(jobs =>
    db.transaction().execute(async transaction => {
      const results: Result[] = [];
      for (const job of jobs) results.push(await job(transaction));
      return results;
    }),
  );
