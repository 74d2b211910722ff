import type { BodySize, CatalogueItem } from '../../types/catalogue';
import { searchKey } from './catalogueWords';

/**
 * Makes and models often seen on Turkey's roads, roughly the commonest make first. The list is
 * model-labelled, not counted from sales, and only orders and sizes what a search finds.
 */
// prettier-ignore
const MARKET: Record<string, Partial<Record<BodySize, string>>> = {
  Fiat: { compact: 'Egea, Linea', small: 'Punto, Panda, 500', van: 'Doblo, Fiorino, Ducato' },
  Renault: { small: 'Clio, Symbol', compact: 'Megane, Fluence', suv: 'Captur, Kadjar, Austral', van: 'Kangoo, Trafic' },
  Volkswagen: { large: 'Passat', small: 'Polo', compact: 'Golf, Jetta', suv: 'Tiguan, T-Roc', van: 'Caddy, Transporter' },
  Ford: { compact: 'Focus', small: 'Fiesta', van: 'Tourneo Courier, Tourneo Connect, Transit', suv: 'Kuga, Puma', large: 'Mondeo' },
  Toyota: { compact: 'Corolla, Auris', small: 'Yaris', suv: 'C-HR, Corolla Cross, RAV4', large: 'Avensis' },
  Hyundai: { small: 'i20, i10, Accent Era, Accent Blue', suv: 'Tucson, Bayon, Kona, ix35', compact: 'i30, Elantra' },
  Opel: { compact: 'Astra', small: 'Corsa', suv: 'Mokka, Crossland, Grandland', large: 'Insignia', van: 'Combo' },
  Peugeot: { suv: '3008, 2008, 5008', small: '208, 207', compact: '308, 408', van: 'Partner, Rifter', large: '508' },
  Dacia: { suv: 'Duster', small: 'Sandero, Logan', van: 'Lodgy, Dokker, Jogger' },
  Citroën: { compact: 'C-Elysée, C4, C4 X', small: 'C3', suv: 'C3 Aircross, C5 Aircross', van: 'Berlingo, Nemo' },
  Honda: { compact: 'Civic', small: 'Jazz', suv: 'CR-V, HR-V' },
  Škoda: { compact: 'Octavia, Rapid', large: 'Superb', small: 'Fabia', suv: 'Karoq, Kodiaq' },
  'Mercedes-Benz': { large: 'C-Class, E-Class', compact: 'A-Class, CLA', suv: 'GLA, GLB, GLC', van: 'Vito, Sprinter' },
  BMW: { large: '3 Series, 5 Series', compact: '1 Series, 2 Series', suv: 'X1, X3, X5' },
  Nissan: { suv: 'Qashqai, Juke, X-Trail', small: 'Micra' },
  Audi: { compact: 'A3', large: 'A4, A5, A6', suv: 'Q2, Q3, Q5' },
  Kia: { suv: 'Sportage, Stonic', compact: 'Ceed', small: 'Rio, Picanto' },
  SEAT: { compact: 'Leon', small: 'Ibiza', suv: 'Arona, Ateca' },
  Togg: { suv: 'T10X' },
  Tesla: { suv: 'Model Y' },
  BYD: { suv: 'Atto 3, Seal U', large: 'Seal' },
  Volvo: { suv: 'XC40, XC60, XC90', large: 'S60, S90' },
};

const makeRanks = new Map(Object.keys(MARKET).map((make, rank) => [searchKey(make), rank]));

const standings = new Map(
  Object.entries(MARKET).flatMap(([make, sizes]) =>
    Object.entries(sizes)
      .flatMap(([size, models]) => models.split(', ').map(model => ({ model, size: size as BodySize })))
      .map(({ model, size }, rank) => [`${searchKey(make)} ${searchKey(model)}`, { rank, size }] as const),
  ),
);

/** 0 for the commonest make, and nothing for a rare one. */
export const rankOfMake = (makeKey: string): number | undefined => makeRanks.get(makeKey);

export const standingOf = (makeKey: string, modelKey: string): { rank: number; size: BodySize } | undefined =>
  standings.get(`${makeKey} ${modelKey}`);

/** The commonest first: the shipped cars, then those sold in Europe, then those tested for America. */
export const MARKETS = { common: 0, europe: 1, america: 2 };

export const marketOf = ({ isCommon, cycle }: CatalogueItem): number =>
  isCommon ? MARKETS.common : cycle === 'EPA' ? MARKETS.america : MARKETS.europe;
