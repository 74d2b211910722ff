import { detailsOf } from './api';

/** The server words its advice for the command. Here each flag is a field. */
const forPage = (text: string) =>
  text.replace(
    /--(date|encoding|system)\b/g,
    (_, name: string) => `the ${name[0].toUpperCase()}${name.slice(1)} field`,
  );

export const bringIntoView = (box: HTMLElement | null): void => box?.scrollIntoView({ block: 'nearest' });

export function Lines({ lines, count = lines.length }: { lines: string[]; count?: number }) {
  if (!lines.length) return null;
  return (
    <ul>
      {lines.map((line, index) => (
        <li key={index}>{forPage(line)}</li>
      ))}
      {count > lines.length && <li>And {count - lines.length} more.</li>}
    </ul>
  );
}

export function Failure({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <div ref={bringIntoView} role="alert" className="box bad">
      <strong>{forPage(error.message)}</strong>
      <Lines lines={detailsOf(error).problems ?? []} />
    </div>
  );
}
