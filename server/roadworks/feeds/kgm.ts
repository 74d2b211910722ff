import { texts } from '../../../src/utils/lists/lists';
import { field, listOf, parseJson, textOf } from '../../../src/utils/text/json';
import { Refusal } from '../../Refusal';
import { decodeText } from '../../sheets/decodeText';
import type { Feed } from '../../subject';
import { checkDrafts } from '../checkDrafts';
import { readInstant } from '../readInstant';
import type { NoticeList } from '../table';
import { clipTitle, idOf, positionOf, updateDay } from './fields';

const NAMES = {
  title: 'shortDescription',
  roads: 'roadNo',
  starts: 'workTime',
  ends: 'workTime',
  from: 'extent',
  to: 'extent',
  via: 'extent',
};

export const isKgmReply = (reply: unknown): boolean => typeof field(reply, 'success') === 'boolean';

/** Every row is a closure, whatever its `isActive` says, and it ends by leaving the list. */
export function readKgm(reply: unknown, date?: string): NoticeList {
  const rows = field(reply, 'data');
  if (field(reply, 'success') !== true || !Array.isArray(rows)) {
    throw new Refusal(
      `The reply is not KGM’s list of closures. ${clipTitle(textOf(field(reply, 'message')))}`.trim(),
    );
  }
  const drafts = rows.map((row, index) => {
    const text = (name: string) => textOf(field(row, name)).trim();
    const extent = listOf(field(row, 'extent'));
    return {
      where: `Closure ${index + 1}`,
      id: `kgm:${idOf(field(row, 'id'))}`,
      title: clipTitle(texts([text('shortDescription') || text('explanation'), text('reason')]).join(': ')),
      closure: true,
      roads: [text('roadNo')],
      starts: readInstant(text('workTime')),
      points: [extent.slice(0, 2), extent.slice(2)].map(positionOf),
      isBox: true,
    };
  });
  return {
    notices: checkDrafts(drafts, NAMES),
    lists: [
      { key: 'kgm', date: date ?? updateDay(rows.map(row => field(row, 'updateTime'))), isWhole: true },
    ],
    removals: [],
  };
}

export const kgm: Feed<NoticeList> = {
  name: 'kgm',
  title: 'KGM’s closures',
  kind: 'roadworks',
  url: 'https://yol.kgm.gov.tr/kapaliyollar/api/workings/search',
  everyHours: 1,
  pull: async ({ url, download, today }) => readKgm(parseJson(decodeText(await download(url))), today),
};
