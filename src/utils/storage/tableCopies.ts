import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TableCopy, TableSource } from '../../types/reference';
import { field, parseJson, textOf } from '../text/json';

/** Apart from the driver's own records. All of it can be fetched again, so no failure here is reported. */
export const tableStorage = createAsyncStorage('trip-cost-tables');

const keyOf = ({ path, query = {} }: TableSource<unknown>) => [path, ...Object.values(query)].join('/');

/** It is checked like a reply, since another release may have stored it. */
export async function readCopy<Table>(source: TableSource<Table>): Promise<TableCopy<Table> | undefined> {
  const copy = parseJson((await tableStorage.getItem(keyOf(source)).catch(() => null)) ?? '');
  const table = field(copy, 'table');
  return source.isTable(table) ? { table, etag: textOf(field(copy, 'etag')) } : undefined;
}

export const writeCopy = <Table>(source: TableSource<Table>, copy: TableCopy<Table>): Promise<void> =>
  tableStorage.setItem(keyOf(source), JSON.stringify(copy)).catch(() => undefined);
