import { checkAtlas } from './checkAtlas';
import { checkCases } from './checkCases';
import { checkDistricts } from './checkDistricts';
import { loadReference } from './reference';

const seed = Number(process.argv[2] ?? 20_270_105);

loadReference().then(async reference => {
  await checkCases(reference);
  checkDistricts(reference, seed);
  checkAtlas(reference, seed);
});
