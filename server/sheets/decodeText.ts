import { Refusal } from '../Refusal';

export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  const misfit = new Refusal(
    `The file is not ${encoding} text. Save it as CSV UTF-8, or name its encoding with --encoding: ` +
      'windows-1254 for Turkish Excel’s CSV, or utf-16 for its Unicode text.',
  );
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new Refusal(`There is no encoding called "${encoding}".`) : misfit;
  }
  if (text.includes('\0')) throw misfit;
  return text;
}
