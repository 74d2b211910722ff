import type { FuelType } from '../../types/fuel';
import type { CatalogueRow, Figures } from '../../types/catalogue';
import type { Vehicle } from '../../types/vehicles';

/** The 2022 Fiat Egea Sedan 1.4 (WLTP), which stands in until the driver adds a vehicle. */
export const TYPICAL_CAR = {
  fuelType: 'petrol',
  cityL100: 7.7,
  highwayL100: 6.5,
  tollClass: 1,
  body: 'car',
} satisfies Vehicle;

// The older test understates use by about this much more than WLTP does.
const NEDC_FACTOR = 1.22;
// LPG holds about a quarter less energy a litre than petrol.
const LPG_FACTOR = 1.3;

/** The figures that a vehicle on this fuel must have. */
export const figuresNeededBy = (fuelType: FuelType): (keyof Figures)[] =>
  fuelType === 'electric' ? ['kwh100'] : ['cityL100', 'highwayL100'];

export const officialFigures = ({ cityL100, highwayL100, mixedL100, kwh100 }: CatalogueRow): Figures => ({
  cityL100: cityL100 ?? mixedL100,
  highwayL100: highwayL100 ?? mixedL100,
  kwh100,
});

export const isLpgConversion = (car: CatalogueRow, fuelType: FuelType): boolean =>
  car.fuelType === 'petrol' && fuelType === 'lpg';

/** What a catalogue car is likely to use on a fuel. On a fuel that it cannot burn, nothing is known. */
export function suggestedFigures(car: CatalogueRow, fuelType: FuelType = car.fuelType): Figures {
  if (fuelType !== car.fuelType && !isLpgConversion(car, fuelType)) return {};
  const factor = (car.cycle === 'NEDC' ? NEDC_FACTOR : 1) * (fuelType === car.fuelType ? 1 : LPG_FACTOR);
  const scale = (figure?: number) => figure && Math.round(Math.round(figure * factor * 1000) / 100) / 10;
  const { cityL100, highwayL100, kwh100 } = officialFigures(car);
  return { cityL100: scale(cityL100), highwayL100: scale(highwayL100), kwh100: scale(kwh100) };
}
