/** A phone runs the app once. */
export function restartOtherTabs(): void {}
