export type FuelType = 'petrol' | 'diesel' | 'lpg' | 'hybrid' | 'electric';

/** What is bought: a hybrid buys petrol. */
export type SoldFuel = Exclude<FuelType, 'hybrid'>;

export type PumpFuel = Exclude<SoldFuel, 'electric'>;

export interface FuelPriceTable {
  pumps: {
    publisher: string;
    date: string;
    /** Lira a litre, by plate code. İstanbul is "34-europe" and "34-asia". */
    byProvince: Record<string, Partial<Record<PumpFuel, number>> | undefined>;
  };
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
