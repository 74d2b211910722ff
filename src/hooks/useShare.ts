import { useState } from 'react';
import { sendText } from '../utils/device/sendText';

/** `status` is that of the last attempt to share this same text. */
export function useShare(text: string) {
  const [last, setLast] = useState<{ text: string; status: 'shared' | 'copied' | 'failed' }>();
  const share = async () => setLast({ text, status: await sendText(text).catch(() => 'failed' as const) });
  return { share, status: last?.text === text ? last.status : undefined };
}
