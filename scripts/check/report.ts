/** Prints a figure beside its target, and fails the run if it misses. */
export function report(name: string, figure: string, isMet: boolean): void {
  console.log(`${isMet ? 'ok  ' : 'FAIL'} ${name}: ${figure}`);
  if (!isMet) process.exitCode = 1;
}

export const shareText = (count: number, total: number): string =>
  `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;

export function reportShare(name: string, results: boolean[], target: number): void {
  const count = results.filter(Boolean).length;
  report(
    `${name} (at least ${100 * target}%)`,
    shareText(count, results.length),
    count > 0 && count >= target * results.length,
  );
}

export const note = (name: string, figure: string): void => console.log(`     ${name}: ${figure}`);
