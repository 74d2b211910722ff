import { type Schema, boolean, number, object, string } from 'yup';
import type { Quantity } from '../../types/input';
import type { SyncKind } from '../../types/storage';
import type { Figures } from '../../types/vehicles';
import { FUEL_TYPES } from '../fuel/unitPrice';
import { IS_IN_RANGE } from '../text/readQuantity';
import { BODIES } from '../vehicles/bodies';
import { figuresNeededBy } from '../vehicles/figures';

const inRange = (quantity: Quantity) => number().required().test(IS_IN_RANGE[quantity]);

const figure = (name: keyof Figures, quantity: Quantity) =>
  number().when('fuelType', ([fuelType], unused) =>
    figuresNeededBy(fuelType).includes(name) ? inRange(quantity) : unused,
  );

const vehicle = object({
  id: string().required(),
  createdAt: string().required(),
  nickname: string().required(),
  catalogueId: string(),
  fuelType: string().oneOf(FUEL_TYPES).required(),
  tollClass: inRange('tollClass'),
  body: string().oneOf(BODIES).required(),
  cityL100: figure('cityL100', 'litres'),
  highwayL100: figure('highwayL100', 'litres'),
  kwh100: figure('kwh100', 'kwh'),
});

const options = object({
  passengers: inRange('passengers'),
  ac: boolean().required(),
  roofBox: boolean().required(),
  avoidFerries: boolean().required(),
});

const price = object({
  kurus: number().integer().positive().required(),
  date: string()
    .matches(/^\d{4}-\d\d-\d\d$/)
    .required(),
});

interface RecordKind {
  isValid(value: unknown): boolean;
  /** Null for what belongs to this device, and must never leave it. */
  syncsAs: SyncKind | null;
}

const fits = (schema: Schema) => (value: unknown) =>
  value !== undefined && schema.isValidSync(value, { strict: true });

/** By the part of a key before its slash. */
export const RECORD_KINDS: Record<string, RecordKind | undefined> = {
  vehicle: { isValid: fits(vehicle), syncsAs: 'vehicle' },
  'default-vehicle': { isValid: fits(string().required()), syncsAs: 'setting' },
  'hour-value': { isValid: fits(inRange('hourValue')), syncsAs: 'setting' },
  options: { isValid: fits(options), syncsAs: 'setting' },
  price: { isValid: fits(price), syncsAs: 'setting' },
};

export const kindOf = (key: string): string => key.split('/')[0];
