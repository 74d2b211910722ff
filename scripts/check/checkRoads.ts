import { parseArgs } from 'node:util';
import { checkAtlas } from './checkAtlas';
import { checkCases } from './checkCases';
import { checkDistricts } from './checkDistricts';
import { checkLines } from './checkLines';
import { checkMixes } from './checkMixes';
import { checkPlaces } from './checkPlaces';
import { loadReference } from './reference';

const PARTS = {
  cases: checkCases,
  districts: checkDistricts,
  atlas: checkAtlas,
  lines: checkLines,
  mixes: checkMixes,
  places: checkPlaces,
};

const { values, positionals } = parseArgs({ options: { only: { type: 'string' } }, allowPositionals: true });
const seed = Number(positionals[0] ?? 20_270_105);
if (!(seed >= 1) || (values.only && !(values.only in PARTS))) {
  console.error(`Usage: npm run check:roads -- [seed] [--only ${Object.keys(PARTS).join('|')}]`);
  process.exit(1);
}

loadReference().then(async reference => {
  for (const [name, check] of Object.entries(PARTS)) {
    if (!values.only || values.only === name) await check(reference, seed);
  }
});
