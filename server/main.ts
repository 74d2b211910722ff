import { failToStart, serve } from './serve';
import { readSettings } from './settings';

const main = async () => serve(readSettings(process.env));

main().catch(failToStart);
