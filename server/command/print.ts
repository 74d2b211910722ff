import { clockOf } from '../../src/utils/time/days';
import type { ErrorReply, HistoryEntry, ImportReport, Status } from '../imports/reports';
import { feedText, tableAgeText } from '../operator/words';
import type { Question } from '../Refusal';
import type { Change } from '../subject';

const MAX_LINES = 20;

const indented = (line: string) => `  ${line}`;

const firstOf = (lines: string[], count: number) =>
  [...lines.slice(0, MAX_LINES), ...(count > MAX_LINES ? [`And ${count - MAX_LINES} more.`] : [])].map(
    indented,
  );

const changeLine = ({ what, before, after }: Change) => `${what}: ${before ?? 'none'} → ${after ?? 'none'}`;

const timeText = (time: string) => clockOf(new Date(time)).replace('T', ' ');

/** `heldFeed` is the feed whose list the server keeps if it is held. */
export function reportLines(report: ImportReport, heldFeed?: string): string[] {
  const { outcome, id, summary, changes, changeCount, holds, holdCount, notes } = report;
  const endings = {
    imported: [`Imported as ${id}. To take it back: undo ${id}`],
    previewed: ['This was a dry run, so nothing changed.'],
    unchanged: ['Nothing changed.'],
    held: [
      `Held, so nothing changed. If the list is right, ${heldFeed ? `run: accept ${heldFeed}` : 'add --accept-jumps.'}`,
    ],
  };
  const reasons = holdCount ? ['To check:', ...firstOf(holds, holdCount)] : [];
  return [
    summary,
    ...firstOf(changes.map(changeLine), changeCount),
    ...notes,
    ...reasons,
    ...endings[outcome],
  ];
}

const questionLines = ({ name, text, choices }: Question) => [
  '',
  `${text} Add --answer '${name.replaceAll("'", "'\\''")}=ID' with one of:`,
  ...choices.map(({ value, label }) => indented(`${value.padEnd(24)}  ${label}`)),
];

export const errorLines = ({ message, problems = [], questions = [] }: ErrorReply): string[] => [
  message,
  ...problems.map(indented),
  ...questions.flatMap(questionLines),
];

export function historyLines(entries: HistoryEntry[]): string[] {
  if (!entries.length) return ['Nothing has been imported.'];
  return entries.map(({ id, kind, source, summary, importedAt, undoneAt }) =>
    [String(id).padStart(4), timeText(importedAt), kind, source, summary, undoneAt ? '(undone)' : '']
      .join('  ')
      .trimEnd(),
  );
}

export const statusLines = ({ kinds, feeds }: Status): string[] => [
  'Tables',
  ...kinds.map(kind => {
    const mark = kind.lists.some(({ isOutdated }) => isOutdated) ? ' (outdated)' : '';
    return indented(`${kind.name.padEnd(14)}${tableAgeText(kind)}${mark}`);
  }),
  'Feeds',
  ...feeds.map(feed =>
    indented(`${feed.name.padEnd(14)}${feedText(feed, timeText)} ${feed.message ?? ''}`.trim()),
  ),
];

/** A file's text must not steer the terminal. */
export const printable = (lines: string[]): string =>
  `${lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n')}\n`;
