import type { RoadNotice, RoadworksReply } from '../../src/types/roadworks';
import { DAY, FLAG, NUMBER, TEXT, TIME, fieldsOf, listOf, mapOf } from '../http/shapes';

const NOTICE = fieldsOf<Pick<RoadNotice, keyof RoadNotice>>(
  { id: TEXT, title: TEXT, closure: FLAG, roads: listOf(TEXT), startsAt: TIME },
  {
    endsAt: TIME,
    line: { ...listOf(listOf(NUMBER)), description: 'Pairs of longitude and latitude' },
    box: { ...listOf(NUMBER), description: 'In place of a line: west, south, east, north' },
  },
);

export const ROADWORKS_REPLY = fieldsOf<RoadworksReply>({ dates: mapOf(DAY), notices: listOf(NOTICE) });
