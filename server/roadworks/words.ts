import type { RoadNotice } from '../../src/types/roadworks';
import { texts } from '../../src/utils/lists/lists';
import { clockOf } from '../../src/utils/time/days';
import { SOURCE_TITLES, pointsOf, sourceOf } from './notice';

export const listTitle = (key: string): string =>
  texts([SOURCE_TITLES[sourceOf(key)], key.split(':')[1]]).join(': ');

export const impactText = ({ closure }: RoadNotice): string => (closure ? 'Closed' : 'Roadworks');

const clockText = (time: string) => clockOf(Date.parse(time)).replace('T', ' ');

export const periodText = ({ startsAt, endsAt }: RoadNotice, timeText = clockText): string =>
  `From ${timeText(startsAt)} until ${endsAt ? timeText(endsAt) : 'further notice'}`;

export function noticeText(notice: RoadNotice): string {
  const points = pointsOf(notice);
  const ends = [points[0], points[points.length - 1]].map(([lng, lat]) => `${lat}, ${lng}`);
  const parts = [
    notice.title,
    impactText(notice),
    notice.roads.join(', '),
    periodText(notice),
    ends.join(' to '),
  ];
  return texts(parts).join(' · ');
}
