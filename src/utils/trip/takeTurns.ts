/** Runs each piece of work when one of the lanes is free, and after a `pause` if that lane was in use. */
export function takeTurns(lanes: number, pause?: () => Promise<void>) {
  const started: Promise<unknown>[] = [];
  return <Result>(work: () => Result | Promise<Result>): Promise<Result> => {
    const turn = Promise.resolve(started[started.length - lanes]?.then(pause)).then(work);
    started.push(turn);
    return turn;
  };
}
