export const MAX_QUERY_LENGTH = 120;

/** Lower-case plain letters and digits, one space between words: "IĞDIR" and "ığdır" are both "igdir". */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Tests folded words, each after a space, for a word that starts with each word of a folded query. */
export function wordMatcher(query: string): (words: string) => boolean {
  const starts = query.split(' ').map(word => ` ${word}`);
  return words => starts.every(start => words.includes(start));
}
