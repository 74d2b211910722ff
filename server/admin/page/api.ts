import type { RoadNotice, RoadworksReply } from '../../../src/types/roadworks';
import { field, parseJson } from '../../../src/utils/text/json';
import type { ErrorReply, HistoryEntry, ImportReport, Status } from '../../imports/reports';
import { type Query, queryOf } from '../../operator/queryOf';
import { Refusal } from '../../Refusal';

const TOKEN_KEY = 'operator-token';

/** Kept for this tab alone. */
export const token = {
  get: () => sessionStorage.getItem(TOKEN_KEY),
  set: (value: string) => sessionStorage.setItem(TOKEN_KEY, value),
  clear: () => sessionStorage.removeItem(TOKEN_KEY),
};

async function call(method: string, path: string, query?: Query, body?: Blob): Promise<Response> {
  const headers = { authorization: `Bearer ${token.get()}`, 'content-type': 'application/octet-stream' };
  const response = await fetch(`${path}${queryOf(query)}`, { method, headers, body }).catch(() => {
    throw new Refusal('The server did not answer. Check that it is running, and try again.');
  });
  const { ok, status } = response;
  const reply = ok ? undefined : parseJson(await response.clone().text());
  if (ok || field(reply, 'outcome')) return response;
  const { message = `The server answered with status ${status}.`, ...details } = (reply ??
    {}) as Partial<ErrorReply>;
  throw new Refusal(message, { status, ...details });
}

const json = async <Reply>(...args: Parameters<typeof call>): Promise<Reply> => (await call(...args)).json();

export const api = {
  status: () => json<Status>('GET', 'operator/status'),
  history: (query: Query) => json<HistoryEntry[]>('GET', 'operator/imports', query),
  undo: (id: number) => json<HistoryEntry>('POST', `operator/imports/${id}/undo`),
  import: (kind: string, file: Blob, query: Query) =>
    json<ImportReport>('POST', `operator/kinds/${kind}/import`, query, file),
  pull: (feed: string) => json<ImportReport>('POST', `operator/feeds/${feed}/pull`),
  held: (feed: string, query: Query) => json<ImportReport>('POST', `operator/feeds/${feed}/held`, query),
  roadworks: () => json<RoadworksReply>('GET', 'roadworks'),
  /** An edit is an import, so that the history has it. `name` is its source there. */
  editNotices: (name: string, save: RoadNotice[], remove: string[] = []) =>
    json<ImportReport>(
      'POST',
      'operator/kinds/roadworks/import',
      { name },
      new Blob([JSON.stringify({ save, remove })]),
    ),

  async download(kind: string) {
    const href = URL.createObjectURL(await (await call('GET', `operator/kinds/${kind}/export`)).blob());
    Object.assign(document.createElement('a'), { href, download: `${kind}.csv` }).click();
    URL.revokeObjectURL(href);
  },
};

export const detailsOf = (error: Error | null) => (error instanceof Refusal ? error.details : {});
