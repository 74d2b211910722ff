/** A browser's back button leaves the page. */
export function useBackPress(_onBack?: () => void): void {}
