import { field, listOf, textOf } from '../../src/utils/text/json';
import { Refusal } from '../Refusal';
import { checkDrafts } from './checkDrafts';
import { idOf, positionOf } from './feeds/fields';
import { sourceOf } from './notice';
import { readInstant } from './readInstant';
import type { NoticeList } from './table';

const NAMES = {
  title: 'title',
  roads: 'roads',
  starts: 'startsAt',
  ends: 'endsAt',
  from: 'line',
  to: 'line',
  via: 'line',
};

export const areEdits = (file: unknown): boolean => Array.isArray(field(file, 'save'));

/** What the back office sends: the operator's own notices to `save`, as they are served, and ids to `remove`. */
export function readEdits(file: unknown): NoticeList {
  const drafts = listOf(field(file, 'save')).map((notice, index) => {
    const [box, endsAt] = [listOf(field(notice, 'box')), field(notice, 'endsAt')];
    return {
      where: `Notice ${index + 1}`,
      id: idOf(field(notice, 'id')),
      title: textOf(field(notice, 'title')),
      closure: field(notice, 'closure') === true,
      roads: listOf(field(notice, 'roads')).map(textOf),
      starts: readInstant(field(notice, 'startsAt')),
      ends: endsAt ? readInstant(endsAt) : undefined,
      points: (box.length ? [box.slice(0, 2), box.slice(2)] : listOf(field(notice, 'line'))).map(positionOf),
      isBox: box.length > 0,
    };
  });
  const removals = listOf(field(file, 'remove')).map(textOf);
  if ([...drafts.map(({ id }) => id), ...removals].some(id => sourceOf(id) !== 'operator')) {
    throw new Refusal('Only a notice whose id starts with "operator:" can be changed this way.');
  }
  return { lists: [], notices: checkDrafts(drafts, NAMES), removals };
}
