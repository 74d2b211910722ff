import type { InputProblem, Quantity } from '../../types/input';
import type { Outcome } from '../../types/trip';
import { readNumber } from './readNumber';

export const MAX_PASSENGERS = 9;

const isWholeUpTo = (most: number) => (value: number) =>
  Number.isInteger(value) && value >= 1 && value <= most;

/** The limits of every number that a driver gives, for forms, the terminal and stored records alike. */
export const IS_IN_RANGE: Record<Quantity, (value: number) => boolean> = {
  litres: value => value > 0 && value < 40,
  kwh: value => value > 0 && value < 60,
  price: value => value >= 0.01 && value < 1000,
  passengers: isWholeUpTo(MAX_PASSENGERS),
  tollClass: isWholeUpTo(6),
};

export function readQuantity(text: string, quantity: Quantity): Outcome<number, InputProblem> {
  const read = readNumber(text);
  return read.failure || IS_IN_RANGE[quantity](read.value) ? read : { failure: quantity };
}
