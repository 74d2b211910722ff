import { counted } from '../imports/counted';
import type { FeedStatus, KindStatus, ListStatus } from '../imports/reports';

const daysText = (days: number): string => (days ? `${counted(days, 'day')} old` : 'from today');

/** A table is as old as its oldest list in force. */
export function ageText(lists: ListStatus[], dayText: (day: string) => string): string {
  const [oldest, ...others] = lists
    .filter(({ date }) => date)
    .sort((a, b) => (b.ageInDays ?? 0) - (a.ageInDays ?? 0));
  const [next] = lists.flatMap(({ waiting }) => waiting).sort();
  const sentences = [
    oldest?.date &&
      `${others.some(({ date }) => date !== oldest.date) ? 'Oldest list: ' : ''}` +
        `${dayText(oldest.date)}, ${daysText(oldest.ageInDays ?? 0)}`,
    next && `The next starts on ${dayText(next)}`,
  ];
  return sentences.filter(Boolean).join('. ') || 'Undated';
}

/** A table whose lists have no dates, such as the catalogue, is as old as its last import. */
export function tableAgeText({ lists, importedOn }: KindStatus, dayText = (day: string) => day): string {
  if (!lists.length) return 'None published';
  if (lists.some(({ date, waiting }) => date || waiting.length)) return ageText(lists, dayText);
  return importedOn ? `Last imported on ${dayText(importedOn)}` : 'As shipped';
}

export const OUTCOMES = {
  imported: 'Imported',
  previewed: 'Previewed',
  unchanged: 'No change',
  held: 'Held',
  failed: 'Failed',
};

export function feedText(
  { outcome, pulledAt, lastGoodAt }: FeedStatus,
  timeText: (time: string) => string,
): string {
  if (!outcome || !pulledAt) return 'Never pulled.';
  const lastGood = lastGoodAt && lastGoodAt !== pulledAt ? ` Last good pull: ${timeText(lastGoodAt)}.` : '';
  return `${OUTCOMES[outcome]} on ${timeText(pulledAt)}.${lastGood}`;
}
