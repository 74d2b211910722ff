import { useRef, useState } from 'react';
import type { AccountFailure } from '../../types/account';

/** Runs one job at a time, and keeps how the last one ended. */
export function useAttempt<Name extends string>() {
  const [attempt, setAttempt] = useState<{
    busy?: Name;
    failed?: Name;
    failure?: AccountFailure;
    done?: Name;
  }>({});
  const isBusy = useRef(false);

  async function run(name: Name, job: () => Promise<AccountFailure | undefined>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setAttempt({ busy: name });
    const failure = await job();
    isBusy.current = false;
    setAttempt(failure ? { failed: name, failure } : { done: name });
  }
  return { ...attempt, run, forget: () => setAttempt({}) };
}
