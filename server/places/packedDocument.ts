import { prepareDocument } from '../http/documents';
import { unpack } from '../reference/packing';

export const preparePacked = (gzipped: Buffer) => prepareDocument(unpack(gzipped));
