import { setImmediate } from 'node:timers/promises';

/** Hands `run` all the items that arrive in one turn of the event loop, and each caller its own result. They fail together too. */
export function together<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let next: { items: Item[]; results: Promise<Result[]> } | undefined;

  async function runSoon(items: Item[]) {
    await setImmediate();
    next = undefined;
    return run(items);
  }

  return async item => {
    const items = next?.items ?? [];
    const index = items.push(item) - 1;
    next ??= { items, results: runSoon(items) };
    return (await next.results)[index];
  };
}
