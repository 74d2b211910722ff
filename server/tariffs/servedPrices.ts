import type { TollPrices } from '../../src/types/reference';
import { SYSTEMS, type TollTable } from './table';
import { servedTariffs } from './tickets/servedTariffs';

export const servedPrices = (table: TollTable): TollPrices => ({
  ...table,
  tariffs: Object.fromEntries(SYSTEMS.map(system => [system.id, servedTariffs(table, system)])),
});
