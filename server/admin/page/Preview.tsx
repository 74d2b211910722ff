import type { ImportReport } from '../../imports/reports';
import { Lines } from './Failure';
import { Said } from './Said';

const MAX_HOLDS = 5;

/** On a small screen the result is below the form, and Accept must not be pressed unseen. */
function showResult(heading: HTMLElement | null) {
  heading?.focus({ preventScroll: true });
  heading?.scrollIntoView();
}

export const acceptLabel = ({ holdCount }: ImportReport): string => (holdCount ? 'Accept anyway' : 'Accept');

export const importNews = ({ outcome, summary }: ImportReport): string =>
  outcome === 'imported' ? `Imported: ${summary}` : 'Nothing changed.';

export function Preview({ report }: { report: ImportReport }) {
  const { outcome, summary, changes, changeCount, holds, holdCount, notes } = report;
  return (
    <>
      <h3 ref={showResult} tabIndex={-1}>
        <Said text={outcome === 'unchanged' ? 'This list changes nothing.' : summary} />
      </h3>
      {holdCount > 0 && (
        <div className="box warn">
          <strong>Check these before you accept</strong>
          <Lines lines={holds.slice(0, MAX_HOLDS)} count={holdCount} />
        </div>
      )}
      {notes.length > 0 && (
        <div className="box">
          <Lines lines={notes} />
        </div>
      )}
      {changes.length > 0 && (
        <table className="changes">
          <thead>
            <tr>
              <th>What</th>
              <th>Before</th>
              <th>After</th>
            </tr>
          </thead>
          <tbody>
            {changes.map(({ what, before = 'None', after = 'None' }, index) => (
              <tr key={index}>
                <th scope="row">
                  <Said text={what} />
                </th>
                <td className="quiet" data-label="Before">
                  <Said text={before} />
                </td>
                <td data-label="After">
                  <Said text={after} />
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      )}
      {changeCount > changes.length && (
        <p className="quiet">And {(changeCount - changes.length).toLocaleString('en')} more.</p>
      )}
    </>
  );
}
