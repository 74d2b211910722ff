import type { NumberProblem } from '../../types/input';
import type { Outcome } from '../../types/trip';

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1.320" is 1320 in Turkish and 1.32 in English.
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^-?[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

interface Reading {
  /** A mark before the last three digits groups thousands. */
  isLarge?: boolean;
  /** Or else this mark there starts the decimals, and the other one leaves the number in doubt. */
  decimalMark?: string;
}

/** A number as people type it, with a decimal comma or point and with or without grouped thousands. */
export function readNumber(
  typed: string,
  { isLarge = false, decimalMark }: Reading = {},
): Outcome<number, NumberProblem> {
  const text = typed.trim();
  if (!text) return { failure: 'blank' };
  if (!isLarge && AMBIGUOUS.test(text)) {
    const isDecimal = decimalMark && text.includes(decimalMark);
    return isDecimal ? { value: Number(text.replace(',', '.')) } : { failure: 'ambiguous' };
  }
  const separator = GROUPED.exec(text)?.[1];
  const plain = separator ? text.split(separator).join('') : text;
  return PLAIN.test(plain) ? { value: Number(plain.replace(',', '.')) } : { failure: 'notANumber' };
}
