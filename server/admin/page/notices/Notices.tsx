import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { RoadNotice } from '../../../../src/types/roadworks';
import { texts } from '../../../../src/utils/lists/lists';
import { wholeMinute } from '../../../../src/utils/time/readTime';
import { sourceOf } from '../../../roadworks/notice';
import { impactText, periodText } from '../../../roadworks/words';
import { Failure } from '../Failure';
import { api } from '../api';
import { timeText } from '../format';
import { NoticeDialog } from './NoticeDialog';

const MAX_FOLDED = 200;

const hasEnded = ({ endsAt }: RoadNotice) => !!endsAt && Date.parse(endsAt) <= Date.now();

/** A notice that has not started leaves no trace on the roads, so it is removed. */
function endNotice(notice: RoadNotice) {
  const endsAt = new Date(wholeMinute(Date.now())).toISOString();
  return notice.startsAt <= endsAt
    ? api.editNotices('Ended by hand', [{ ...notice, endsAt }])
    : api.editNotices('Ended by hand', [], [notice.id]);
}

function Notice({ notice, children }: { notice: RoadNotice; children?: ReactNode }) {
  const tone = notice.closure ? 'bad' : 'warn';
  return (
    <li>
      <div className="about">
        <h3>
          <span>{notice.title}</span>
          {hasEnded(notice) ? (
            <span className="badge">Ended</span>
          ) : (
            <span className={`badge ${tone}`}>{impactText(notice)}</span>
          )}
        </h3>
        <p className="quiet">{texts([notice.roads.join(', '), periodText(notice, timeText)]).join(' · ')}</p>
      </div>
      {children}
    </li>
  );
}

function Folded({ title, children }: { title: string; children: ReactNode[] }) {
  if (!children.length) return null;
  return (
    <details>
      <summary>
        {title} ({children.length})
      </summary>
      <ul className="rows">
        {children.slice(0, MAX_FOLDED)}
        {children.length > MAX_FOLDED && <li className="quiet">The export of Roadworks has the rest.</li>}
      </ul>
    </details>
  );
}

export function Notices({ onNews }: { onNews: (news: string) => void }) {
  const [editing, setEditing] = useState<{ notice?: RoadNotice }>();
  const roadworks = useQuery({ queryKey: ['roadworks'], queryFn: api.roadworks });
  const end = useMutation({
    mutationFn: endNotice,
    onSuccess: (_, { title }) => onNews(`Ended: ${title}. History can undo it.`),
  });
  const notices = roadworks.data?.notices.toSorted((a, b) => b.startsAt.localeCompare(a.startsAt)) ?? [];
  const own = notices.filter(({ id }) => sourceOf(id) === 'operator');
  const standing = own.filter(notice => !hasEnded(notice));

  const ownRow = (notice: RoadNotice) => (
    <Notice key={notice.id} notice={notice}>
      <div className="actions">
        <button aria-label={`Edit ${notice.title}`} onClick={() => setEditing({ notice })}>
          Edit
        </button>
        {!hasEnded(notice) && (
          <button
            aria-label={`End ${notice.title}`}
            disabled={end.isPending}
            onClick={() => end.mutate(notice)}
          >
            End
          </button>
        )}
      </div>
    </Notice>
  );

  return (
    <section aria-labelledby="notices">
      <div className="heading">
        <h2 id="notices">Notices</h2>
        <button className="soft" onClick={() => setEditing({})}>
          New notice
        </button>
      </div>
      <Failure error={roadworks.error ?? end.error} />
      <ul className="rows">
        {roadworks.data && !standing.length && (
          <li className="quiet">
            None of your own is in force. Enter roadworks that no feed gives a position for.
          </li>
        )}
        {standing.map(ownRow)}
      </ul>
      <Folded title="Ended">{own.filter(hasEnded).map(ownRow)}</Folded>
      <Folded title="From publishers">
        {notices
          .filter(({ id }) => sourceOf(id) !== 'operator')
          .map(notice => (
            <Notice key={notice.id} notice={notice} />
          ))}
      </Folded>
      {editing && (
        <NoticeDialog
          notice={editing.notice}
          onClose={() => setEditing(undefined)}
          onDone={news => {
            setEditing(undefined);
            onNews(news);
          }}
        />
      )}
    </section>
  );
}
