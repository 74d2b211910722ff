import { create } from 'zustand';
import type { Tables } from '../types/tables';
import { rehearseTrip } from '../utils/trip/rehearseTrip';

export const useTablesStore = create<{ tables?: Tables; hasFailed: boolean }>(() => ({ hasFailed: false }));

/** Imported on demand, so that none of data/ is read before the first screen. */
export async function fetchTables(): Promise<void> {
  useTablesStore.setState({ hasFailed: false });
  try {
    const { loadTables } = await import('../utils/tables/loadTables');
    const tables = loadTables();
    useTablesStore.setState({ tables });
    setTimeout(() => rehearseTrip(tables));
  } catch (error) {
    console.error(error);
    useTablesStore.setState({ hasFailed: true });
  }
}

export const useTables = (): Tables | undefined => useTablesStore(state => state.tables);
