import { setTimeout as sleep } from 'node:timers/promises';

const LIMIT_MS = 60_000;

export async function until(isSo: () => unknown, everyMs = 25): Promise<void> {
  const deadline = Date.now() + LIMIT_MS;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`It never became so that ${isSo}`);
    await sleep(everyMs);
  }
}
