import { type Schema, array, boolean, number, object, string } from 'yup';
import type { Quantity } from '../../types/input';
import type { Figures } from '../../types/vehicles';
import { FUEL_TYPES } from '../fuel/unitPrice';
import { MAX_STOPS } from '../journey/stages';
import { IS_IN_RANGE } from '../text/readQuantity';
import { TIME_RANGE } from '../time/readTime';
import { BODIES } from '../vehicles/bodies';
import { figuresNeededBy } from '../vehicles/figures';

const inRange = (quantity: Quantity) => number().required().test(IS_IN_RANGE[quantity]);

const figure = (name: keyof Figures, quantity: Quantity) =>
  number().when('fuelType', ([fuelType], unused) =>
    figuresNeededBy(fuelType).includes(name) ? inRange(quantity) : unused,
  );

const ifInRange = (quantity: Quantity) =>
  number().test(value => value === undefined || IS_IN_RANGE[quantity](value));

const count = number().integer().min(0).required();

const time = number().min(TIME_RANGE.earliest).max(TIME_RANGE.latest);

const place = object({
  label: string().required(),
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
  cityCode: string().defined(),
  detail: string().defined(),
});

const journey = object({
  from: place,
  to: place,
  stops: array(object({ id: count, place: place.required(), stayMinutes: count }).required())
    .max(MAX_STOPS)
    .required(),
  isRoundTrip: boolean().required(),
  departure: time,
  returnTime: time,
  timesAWeek: ifInRange('timesAWeek'),
});

/** By the part of a key before its slash. */
export const RECORD_SCHEMAS: Record<string, Schema | undefined> = {
  vehicle: object({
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
    batteryKwh: ifInRange('battery'),
  }).required(),
  'default-vehicle': string().required(),
  'hour-value': inRange('hourValue'),
  'open-trip': object({
    journey: journey.required(),
    skips: array(
      object({ leg: count, row: count, charge: object({ kind: string().required() }).required() }).required(),
    ).required(),
    pickId: string(),
    vehicleId: string(),
    isAtlasChosen: boolean().required(),
  }).required(),
  options: object({
    passengers: inRange('passengers'),
    ac: boolean().required(),
    roofBox: boolean().required(),
    avoidFerries: boolean().required(),
  }).required(),
  price: object({
    kurus: number().integer().positive().required(),
    date: string()
      .matches(/^\d{4}-\d\d-\d\d$/)
      .required(),
  }).required(),
};
