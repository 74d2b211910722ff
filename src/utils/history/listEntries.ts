import type { Book, EntrySummary } from '../../types/history';
import { fold, wordMatcher } from '../text/fold';

/** Newest first, each month (YYYY-MM) before its entries. The text is looked for in places, vehicles, months and notes. */
export function listEntries(book: Book, text: string, isSavedOnly: boolean): (EntrySummary | string)[] {
  const query = fold(text);
  const hasWords = wordMatcher(query);
  const rows: (EntrySummary | string)[] = [];
  let month = '';
  for (let index = book.entries.length - 1; index >= 0; index--) {
    const entry = book.entries[index];
    if (isSavedOnly && !entry.isSaved) continue;
    if (query && !hasWords(entry.words)) {
      const logs = book.logsOf.get(entry.id);
      if (!logs?.some(log => log.words.length > 1 && hasWords(entry.words + log.words))) continue;
    }
    if (entry.month !== month) rows.push((month = entry.month));
    rows.push(entry);
  }
  return rows;
}
