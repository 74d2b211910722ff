/** Lets waiting touches and drawing go first. */
export const nextTick = (): Promise<void> => new Promise(resolve => setTimeout(resolve));
