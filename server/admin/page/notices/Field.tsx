import { type ComponentProps, useId } from 'react';

interface Props extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  hint?: string;
  error?: string;
  onText: (text: string) => void;
}

export function Field({ label, hint, error, onText, ...input }: Props) {
  const noteId = useId();
  return (
    <div className="field">
      <label>
        {label}
        <input
          {...input}
          autoComplete="off"
          aria-invalid={!!error}
          aria-describedby={noteId}
          onChange={event => onText(event.target.value)}
        />
      </label>
      <p id={noteId} className={error ? 'wrong' : 'quiet'} aria-live="polite">
        {error ?? hint}
      </p>
    </div>
  );
}
