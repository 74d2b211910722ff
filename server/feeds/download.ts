import type { Dispatcher } from 'undici';
import { version } from '../../package.json';
import { MB } from '../imports/limits';
import { Refusal } from '../Refusal';

interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

let patientAgent: Dispatcher | undefined;

export async function download(url: string, { timeoutMs, maxBytes }: DownloadLimits): Promise<Uint8Array> {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Refusal('The address is not an http(s) URL.');
  }
  const { host } = new URL(url);
  // Node's own fetch gives up after five minutes of silence, and Overpass may work for longer.
  const { Agent, fetch } = await import('undici');
  const dispatcher = (patientAgent ??= new Agent({ headersTimeout: 0, bodyTimeout: 0 }));
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      signal,
      dispatcher,
      headers: { 'user-agent': `trip-cost/${version}` },
    });
    if (!response.ok) throw new Refusal(`${host} answered with status ${response.status}.`);
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      if (size > maxBytes) throw new Refusal(`${host} sent more than ${maxBytes / MB} MB.`);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (signal.aborted) throw new Refusal(`${host} did not answer within ${timeoutMs / 1000} s.`);
    const { cause } = error as { cause?: { code?: string } };
    throw new Refusal(`The connection to ${host} failed${cause?.code ? ` (${cause.code})` : ''}.`);
  }
}
