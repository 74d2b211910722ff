import type { Quantity } from '../../types/input';
import { isDay } from '../time/days';
import { field } from './json';
import { IS_IN_RANGE } from './readQuantity';

// Plain checks and not yup's, because a trip has hundreds of fields and thousands can be read at once.

export type Check = (value: unknown) => boolean;

export const isText: Check = value => typeof value === 'string';

export const isName: Check = value => isText(value) && value !== '';

export const isDayText: Check = value => isText(value) && isDay(String(value));

export const isFlag: Check = value => typeof value === 'boolean';

export const isNumber: Check = Number.isFinite;

export const isCount: Check = value => Number.isInteger(value) && Number(value) >= 0;

export const between =
  (least: number, most: number): Check =>
  value =>
    isNumber(value) && Number(value) >= least && Number(value) <= most;

export const inRange =
  (quantity: Quantity): Check =>
  value =>
    isNumber(value) && IS_IN_RANGE[quantity](Number(value));

export const oneOf =
  (choices: unknown[]): Check =>
  value =>
    choices.includes(value);

export const maybe =
  (check: Check): Check =>
  value =>
    value === undefined || check(value);

export const listOf =
  (check: Check, most = Infinity): Check =>
  value =>
    Array.isArray(value) && value.length <= most && value.every(check);

export const allOf =
  (...checks: Check[]): Check =>
  value =>
    checks.every(check => check(value));

/** Other fields are let through. */
export function shape(fields: Record<string, Check>): Check {
  const names = Object.keys(fields);
  return value => !!value && names.every(name => fields[name](field(value, name)));
}
