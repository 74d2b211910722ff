import crossings from '../../../data/crossings.json';
import ferries from '../../../data/ferries.json';
import gates from '../../../data/gates.json';
import tariffs from '../../../data/tariffs.json';
import type { FerryLine } from '../../types/ferries';
import type { TollMap } from '../../types/tollMap';
import type { Crossing, GateTable, TollSystem } from '../../types/tolls';
import { buildTollMap } from '../tolls/tollMap';

// JSON imports lose tuples and literals. data.test.ts checks what these casts claim.
export const loadTollMap = (): TollMap =>
  buildTollMap(tariffs as TollSystem[], crossings as Crossing[], ferries as FerryLine[], gates as GateTable);
