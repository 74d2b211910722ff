import { useMemo } from 'react';
import type { Plan } from '../../types/plan';
import { withRoadworks } from '../../utils/along/roadworks';
import { ROADWORKS_SOURCE } from '../../utils/along/sources';
import { serverUrl } from '../../utils/reference/serverUrl';
import { servedTable } from '../servedTable';
import { useKeptFresh } from '../useKeptFresh';
import { useTables } from '../useTables';

const { useServed, refresh } = servedTable(ROADWORKS_SOURCE);

/** The whole country's notices are fetched, trip or no trip, so that the server learns nothing of one. */
export function useCurrentRoadworks(): void {
  useKeptFresh(refresh, !!useTables() && !!serverUrl());
}

/** The plan with the notices that are at hand. It waits for none. */
export function useWithRoadworks(plan: Plan | undefined): Plan | undefined {
  const table = useServed(({ copy }) => copy?.table);
  const isAsking = useServed(({ copy, failure }) => !copy && !failure);
  return useMemo(
    () => (plan && serverUrl() ? withRoadworks(plan, { table, isAsking, now: Date.now() }) : plan),
    [plan, table, isAsking],
  );
}
