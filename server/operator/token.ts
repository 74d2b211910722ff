import { join } from 'node:path';
import { secretIn } from '../secrets';
import type { Settings } from '../settings';

const FILE = 'operator-token';

export const tokenFileOf = (dataDir: string): string => join(dataDir, FILE);

export const operatorTokenOf = ({ operatorToken, dataDir }: Settings): string =>
  operatorToken ?? secretIn(dataDir, FILE);
