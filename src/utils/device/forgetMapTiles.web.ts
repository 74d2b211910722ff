/** A page cannot empty the browser's cache. */
export function forgetMapTiles(): void {}
