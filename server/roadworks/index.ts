import { type InferType, object, string } from 'yup';
import type { Bounds } from '../../src/types/geo';
import { boundsOf } from '../../src/utils/geo/line';
import { daysBetween } from '../../src/utils/time/days';
import { prepareDocument, sendDocument } from '../http/documents';
import { counted } from '../imports/counted';
import { Refusal } from '../Refusal';
import type { Kind, Listing, Subject } from '../subject';
import { applyList, revertList } from './applyList';
import { kgm } from './feeds/kgm';
import { wzdx } from './feeds/wzdx';
import { listKeyOf, pointsOf } from './notice';
import { readNoticeFile } from './readFile';
import { ROADWORKS_REPLY } from './shapes';
import { exportNotices } from './sheet';
import { type NoticeList, type RoadworksTable, replyOf } from './table';
import { listTitle } from './words';

const FRESH_DAYS = 2;

/** The operator's own notices carry their ends, so their list does not age. */
const describe = ({ dates, notices }: RoadworksTable): Listing[] =>
  Object.entries(dates).map(([key, date]) => ({
    title: listTitle(key),
    dates: date && key !== 'operator' ? [date] : [],
    detail: counted(notices.filter(({ id }) => listKeyOf(id) === key).length, 'notice'),
  }));

const kind: Kind<RoadworksTable, NoticeList> = {
  name: 'roadworks',
  title: 'Roadworks',
  hint: 'KGM’s list of closures as JSON, a WZDx feed, or a sheet with the columns of an export.',
  read: readNoticeFile,
  apply: applyList,
  export: exportNotices,
  describe,
  isOutdated: (date, today) => daysBetween(date, today) > FRESH_DAYS,
};

const querystring = object({
  bbox: string().meta({ jsonSchema: { description: 'west,south,east,north in degrees' } }),
});

function readBox(text: string): Bounds {
  const numbers = text.split(',').map(part => (part.trim() ? Number(part) : NaN));
  const [west, south, east, north] = numbers;
  if (numbers.length === 4 && west <= east && south <= north) return [west, south, east, north];
  throw new Refusal('bbox must be four numbers: west,south,east,north.', { status: 400 });
}

const overlap = (a: Bounds, b: Bounds) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const roadworks: Subject<RoadworksTable> = {
  name: 'roadworks',
  seed: () => ({ dates: {}, notices: [] }),
  kinds: [kind],
  feeds: [kgm, wzdx],
  revert: revertList,
  routes(app, { watch }) {
    const view = watch(async snapshot => {
      const all = replyOf(snapshot.parse());
      const boxes = all.notices.map(notice => boundsOf(pointsOf(notice)));
      return { all, boxes, whole: await prepareDocument(all) };
    });
    app.get<{ Querystring: InferType<typeof querystring> }>(
      '/roadworks',
      {
        schema: {
          summary: 'Roadworks and closures, and the day of each source’s list',
          tags: ['Reference'],
          querystring,
          replies: { 200: ROADWORKS_REPLY, 304: 'It has not changed' },
        },
      },
      async (request, reply) => {
        const wanted = request.query.bbox ? readBox(request.query.bbox) : undefined;
        const { all, boxes, whole } = await view();
        const notices = wanted
          ? all.notices.filter((_, index) => overlap(boxes[index], wanted))
          : all.notices;
        const isWhole = notices.length === all.notices.length;
        return sendDocument(request, reply, isWhole ? whole : await prepareDocument({ ...all, notices }));
      },
    );
  },
};
