import type { NumberProblem } from '../../types/input';
import type { Outcome } from '../../types/trip';

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1.320" is 1320 in Turkish and 1.32 in English.
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^-?[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** A number as people type it, with a decimal comma or point and with or without grouped thousands. */
export function readNumber(typed: string, { isLarge = false } = {}): Outcome<number, NumberProblem> {
  const text = typed.trim();
  if (!text) return { failure: 'blank' };
  if (!isLarge && AMBIGUOUS.test(text)) return { failure: 'ambiguous' };
  const separator = GROUPED.exec(text)?.[1];
  const plain = separator ? text.split(separator).join('') : text;
  return PLAIN.test(plain) ? { value: Number(plain.replace(',', '.')) } : { failure: 'notANumber' };
}
