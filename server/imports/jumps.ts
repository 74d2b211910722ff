/** A price that moves by more than half is more often a slip than a rise. */
export const isJump = (before: number, after: number): boolean => Math.abs(after - before) > before / 2;

export const hasLostMost = (rowsBefore: number, rowsAfter: number): boolean => rowsAfter < rowsBefore / 2;
