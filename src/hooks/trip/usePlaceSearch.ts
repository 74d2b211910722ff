import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { FoundPlaces, Place } from '../../types/places';
import { isAddressLike, searchPlaces } from '../../utils/places/searchPlaces';
import { searchAddresses } from '../../utils/radar/searchAddresses';
import { radarSettings } from '../../utils/radar/settings';
import { queryClient } from '../queryClient';
import { useRetryOnReconnect } from '../useConnection';
import { useTables } from '../useTables';

const DEBOUNCE_MS = 300;
const MIN_ADDRESS_LETTERS = 3;
const SUGGESTIONS = 12;
// Addresses come under the towns, and must not be pushed out of reach.
const TOWNS_ABOVE_ADDRESSES = 5;

export interface PlaceResults extends Omit<FoundPlaces, 'places'> {
  query: string;
  towns: Place[];
  addresses: Place[];
  addressStatus: 'idle' | 'searching' | 'failed';
  retryAddresses(): void;
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function usePlaceSearch(text: string, near?: Place): PlaceResults {
  const gazetteer = useTables()?.geometry.gazetteer;
  const query = text.trim();
  const listed = useMemo((): FoundPlaces => {
    if (gazetteer && query) return searchPlaces(query, gazetteer);
    return { places: gazetteer?.towns.slice(0, SUGGESTIONS) ?? [], match: 'partial' };
  }, [query, gazetteer]);

  const radar = query.length >= MIN_ADDRESS_LETTERS && isAddressLike(query) ? radarSettings() : undefined;
  const isSettled = useSettled(radar ? query : '') === query;
  const { data, isFetching, refetch } = useQuery(
    {
      queryKey: ['addresses', radar && query],
      queryFn:
        radar && gazetteer
          ? ({ signal }) => searchAddresses(radar, { query, near, cancel: signal }, gazetteer)
          : skipToken,
      enabled: isSettled,
    },
    queryClient,
  );

  const isSearching = !!radar && (!data || isFetching);
  const addressStatus = isSearching ? 'searching' : data?.failure ? 'failed' : 'idle';
  useRetryOnReconnect(addressStatus, refetch);
  return useMemo(() => {
    const addresses = data?.value ?? [];
    const { places: towns, match, problem } = listed;
    return {
      query,
      match,
      problem,
      towns: addresses.length ? towns.slice(0, TOWNS_ABOVE_ADDRESSES) : towns,
      addresses,
      addressStatus,
      retryAddresses: () => refetch(),
    };
  }, [query, listed, data, addressStatus, refetch]);
}
