/** On a phone the scroll waits for the pull by itself. */
export function pullKeepsTouch(_scroller: unknown): void {}
