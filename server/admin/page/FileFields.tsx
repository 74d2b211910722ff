import { MB } from '../../imports/limits';
import type { KindStatus } from '../../imports/reports';
import type { Question } from '../../Refusal';
import type { Choice, FileOptions } from '../../subject';
import { bringIntoView } from './Failure';

const ENCODINGS = [
  { value: 'windows-1254', label: 'windows-1254 (Turkish Excel)' },
  { value: 'utf-16', label: 'utf-16 (Unicode text)' },
];

interface SelectProps {
  label: string;
  /** Shown while nothing is chosen. */
  usual: string;
  choices: Choice[];
  value?: string;
  isRequired?: boolean;
  onChange: (value: string) => void;
}

function Select({ label, usual, choices, value = '', isRequired, onChange }: SelectProps) {
  return (
    <label>
      {label}
      <select required={isRequired} value={value} onChange={event => onChange(event.target.value)}>
        {[{ value: '', label: usual }, ...choices].map(choice => (
          <option key={choice.value} value={choice.value}>
            {choice.label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface Props {
  kind: KindStatus;
  options: FileOptions;
  questions: Question[];
  onFile: (file: File | undefined) => void;
  onOptions: (changed: FileOptions) => void;
}

export function FileFields({ kind, options, questions, onFile, onOptions }: Props) {
  return (
    <>
      <p className="quiet">
        {kind.hint} Up to {kind.maxBytes / MB}&nbsp;MB.
      </p>
      <label>
        File
        <input
          type="file"
          required
          autoFocus
          // Without this, choosing a file again after mending it raises no change.
          onClick={event => {
            event.currentTarget.value = '';
            onFile(undefined);
          }}
          onChange={event => onFile(event.target.files?.[0])}
        />
      </label>
      <div className="fields">
        <label>
          {kind.name === 'fuel-prices' ? 'Date, for rows with none' : 'Date, in place of the file’s'}
          <input
            type="date"
            value={options.date ?? ''}
            onChange={event => onOptions({ date: event.target.value })}
          />
        </label>
        {kind.systems && (
          <Select
            label="System"
            usual="As in the file"
            choices={kind.systems}
            value={options.system}
            onChange={system => onOptions({ system })}
          />
        )}
        <Select
          label="Encoding"
          usual="UTF-8"
          choices={ENCODINGS}
          value={options.encoding}
          onChange={encoding => onOptions({ encoding })}
        />
      </div>
      {questions.length > 0 && (
        <div ref={bringIntoView} className="box warn questions">
          <strong role="status">Names that need an answer</strong>
          {questions.map(({ name, text, choices }) => (
            <Select
              key={name}
              label={text}
              usual="Choose…"
              isRequired
              choices={choices}
              value={options.answers?.[name]}
              onChange={value => onOptions({ answers: { ...options.answers, [name]: value } })}
            />
          ))}
        </div>
      )}
    </>
  );
}
