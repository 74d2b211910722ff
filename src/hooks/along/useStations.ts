import { useCallback, useMemo, useState } from 'react';
import type { PassedPlace, PlaceGroup } from '../../types/along';
import { brandsOf, stationKindOf } from '../../utils/along/stations';
import type { PlannedOffer } from '../trip/useOffer';
import { type Roadside, useRoadside } from './useRoadside';

export interface Stations {
  roadside: Roadside;
  brands: PlaceGroup[];
  brand?: string;
  /** Those of the brand, or all. */
  shown: PassedPlace[];
  selected?: PassedPlace;
  /** Where the list opens again after a selection. */
  lastKey?: string;
  filter(brand?: string): void;
  select(key?: string): void;
}

/** The chosen route's stations or chargers, as the panel and the map share them. Nothing is fetched without an offer. */
export function useStations(offer: PlannedOffer | undefined): Stations | undefined {
  const roadside = useRoadside(stationKindOf(offer?.plan.pricing.vehicle.fuelType ?? 'petrol'), offer);
  const { kind, places } = roadside;
  const [wanted, setWanted] = useState<string>();
  const [selection, setSelection] = useState<{ key?: string; lastKey?: string; of?: string }>({});
  const of = offer && `${kind} ${offer.chosen.id}`;
  if (selection.lastKey && selection.of !== of) setSelection({});

  const brands = useMemo(() => brandsOf(places), [places]);
  const brand = brands.find(other => other.name === wanted)?.name;
  const shown = useMemo(
    () => (brand ? places.filter(place => place.brand === brand) : places),
    [places, brand],
  );
  const select = useCallback(
    (key?: string) => setSelection(({ lastKey }) => ({ key, lastKey: key ?? lastKey, of })),
    [of],
  );
  const selected = shown.find(({ key }) => key === selection.key);
  return (
    offer && {
      roadside,
      brands,
      brand,
      shown,
      selected,
      lastKey: selection.lastKey,
      select,
      filter: setWanted,
    }
  );
}
