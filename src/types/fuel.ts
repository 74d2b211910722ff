export type FuelType = 'petrol' | 'diesel' | 'lpg' | 'hybrid' | 'electric';

/** What is bought: a hybrid buys petrol. */
export type SoldFuel = Exclude<FuelType, 'hybrid'>;

export type PumpFuel = Exclude<SoldFuel, 'electric'>;

/** By plate code. İstanbul is "34-europe" and "34-asia". */
type ByArea<Value> = Record<string, Partial<Record<PumpFuel, Value>> | undefined>;

export interface PumpTable {
  publisher: string;
  /** The day of the oldest price, so that by itself it never makes one look fresh. */
  date: string;
  /** Lira a litre. */
  byProvince: ByArea<number>;
  /** The day of each price that is newer than `date`. */
  laterDates?: ByArea<string>;
}

export interface PumpPrice {
  area: string;
  fuel: PumpFuel;
  lira: number;
  date: string;
}

export interface FuelPriceTable {
  pumps: PumpTable;
  /** `date` is that of the oldest price. */
  chargers: { date: string; byOperator: Record<string, number> };
}

export interface OwnPrice {
  kurus: number;
  /** The day on which it was typed. */
  date: string;
}

/** `home` is electricity from the driver's own socket. */
export type OwnPriceName = SoldFuel | 'home';

export type OwnPrices = Partial<Record<OwnPriceName, OwnPrice>>;

export interface UnitPrice extends OwnPrice {
  source: 'province' | 'nationalAverage' | 'chargerMedian' | 'own' | 'home';
  province?: string;
  side?: 'europe' | 'asia';
}
