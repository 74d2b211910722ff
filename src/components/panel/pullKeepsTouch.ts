/** On a phone the scroll waits for the pull by itself. */
export const pullKeepsTouch = undefined;
