/** FlashList settings for results that are replaced at each keystroke, with headings as plain strings. */
export const SEARCH_LIST = {
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
  getItemType: (item: unknown) => typeof item,
} as const;
