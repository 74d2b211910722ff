import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDERS = ['components', 'hooks', 'theme', 'types', 'utils', 'views'];

const found = readdirSync(resolve(__dirname, '../src')).filter(name => name !== '.DS_Store');
if (String(found.sort()) !== String(FOLDERS)) {
  console.error(`src/ must hold exactly ${FOLDERS.join(', ')}, but holds ${found.join(', ')}.`);
  process.exit(1);
}
