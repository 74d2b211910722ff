import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { HistoryEntry, KindStatus } from '../../imports/reports';
import { Dialog } from './Dialog';
import { Failure } from './Failure';
import { api } from './api';
import { timeText } from './format';
import { Said } from './Said';

const PAGE = 20;

interface UndoProps {
  entry: HistoryEntry;
  onNews: (news: string) => void;
  onClose: () => void;
}

function UndoDialog({ entry: { id, summary }, onNews, onClose }: UndoProps) {
  const undo = useMutation({
    mutationFn: () => api.undo(id),
    onSuccess() {
      onClose();
      onNews(`Import ${id} is undone.`);
    },
  });
  const action = { label: 'Undo it', isWaiting: undo.isPending, onSubmit: undo.mutate };
  return (
    <Dialog title={`Undo import ${id}?`} action={action} isLocked={undo.isPending} onClose={onClose}>
      <p>
        <Said text={summary} />
      </p>
      <p className="quiet">Apps go back to the earlier list when they next refresh.</p>
      <Failure error={undo.error} />
    </Dialog>
  );
}

export function History({ kinds, onNews }: { kinds: KindStatus[]; onNews: (news: string) => void }) {
  const [kind, setKind] = useState('');
  const [undoing, setUndoing] = useState<HistoryEntry>();
  const history = useInfiniteQuery({
    queryKey: ['history', kind],
    queryFn: ({ pageParam }) => api.history({ kind, before: pageParam, limit: PAGE }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page[PAGE - 1]?.id,
    placeholderData: keepPreviousData,
  });
  const entries = history.data?.pages.flat();

  return (
    <section aria-labelledby="history">
      <div className="heading">
        <h2 id="history">History</h2>
        <select aria-label="Show the history of" value={kind} onChange={event => setKind(event.target.value)}>
          <option value="">All tables</option>
          {kinds.map(({ name, title }) => (
            <option key={name} value={name}>
              {title}
            </option>
          ))}
        </select>
      </div>
      <Failure error={history.error} />
      <ul className="rows">
        {entries?.length === 0 && (
          <li className="quiet">Nothing has been imported. Upload a list or pull a feed.</li>
        )}
        {entries?.map(entry => (
          <li key={entry.id}>
            <div className="about">
              <h3>
                {entry.id}. {kinds.find(({ name }) => name === entry.kind)?.title ?? entry.kind}
                {entry.undoneAt && <span className="badge">Undone</span>}
              </h3>
              <p>
                <Said text={entry.summary} />
              </p>
              <p className="quiet">
                {entry.source} · {timeText(entry.importedAt)}
              </p>
            </div>
            {!entry.undoneAt && (
              <div className="actions">
                <button aria-label={`Undo import ${entry.id}`} onClick={() => setUndoing(entry)}>
                  Undo
                </button>
              </div>
            )}
          </li>
        ))}
      </ul>
      {history.hasNextPage && <button onClick={() => history.fetchNextPage()}>Show older</button>}
      {undoing && <UndoDialog entry={undoing} onNews={onNews} onClose={() => setUndoing(undefined)} />}
    </section>
  );
}
