export const MAX_QUERY_LENGTH = 120;

/** A link to a map is far longer than any name. */
export const MAX_PASTE_LENGTH = 2000;

const plainLetters = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();

/** Lower-case plain letters and digits, one space between words: "IĞDIR" and "ığdır" are both "igdir". */
export const fold = (text: string): string =>
  plainLetters(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Folded, with no spaces. */
export const squash = (text: string): string => fold(text).replaceAll(' ', '');

/** Many one-line texts at once, which is several times quicker. Bars are kept. */
export const foldAll = (texts: string[]): string[] =>
  plainLetters(texts.join('\n'))
    .replace(/[^a-z0-9|\n]+/g, ' ')
    .split('\n');

/** Tests folded words, each after a space, for a word that starts with each word of a folded query. */
export function wordMatcher(query: string): (words: string) => boolean {
  const starts = query.split(' ').map(word => ` ${word}`);
  return words => starts.every(start => words.includes(start));
}
