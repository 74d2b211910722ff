import type { RoadNotice } from '../../src/types/roadworks';
import { isSame } from '../imports/isSame';
import { refuseIfAny } from '../Refusal';
import { type Draft, type Faults, faultsOf, isNoticeId, noticeOf } from './notice';

/** A notice for each draft, or a refusal that names each fault by the source's own name for its field. */
export function checkDrafts(
  drafts: (Draft & { where: string })[],
  names: Record<keyof Faults, string>,
): RoadNotice[] {
  const notices = new Map<string, RoadNotice>();
  const problems = drafts.flatMap(({ where, ...draft }) => {
    if (!isNoticeId(draft.id)) return [`${where} has no usable id.`];
    const faults = Object.entries(faultsOf(draft)) as [keyof Faults, string][];
    if (faults.length) {
      return [...new Set(faults.map(([name, fault]) => `${where}: "${names[name]}" ${fault}.`))];
    }
    const [notice, earlier] = [noticeOf(draft), notices.get(draft.id)];
    notices.set(draft.id, notice);
    return earlier && !isSame(earlier, notice)
      ? [`${where} needs an id of its own: an earlier notice has the same.`]
      : [];
  });
  refuseIfAny(problems, 'The list has faults, so nothing changed.');
  return [...notices.values()];
}
