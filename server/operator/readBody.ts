import type { IncomingMessage } from 'node:http';
import { Refusal } from '../imports/Refusal';
import { MB } from '../imports/limits';

export async function readBody(request: IncomingMessage, maxBytes: number): Promise<Uint8Array> {
  const tooLarge = new Refusal(`The file is larger than the limit of ${maxBytes / MB} MB.`, { status: 413 });
  if (Number(request.headers['content-length']) > maxBytes) throw tooLarge;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
