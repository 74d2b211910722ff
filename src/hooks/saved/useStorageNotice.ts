import { create } from 'zustand';
import type { StorageNotice } from '../../types/storage';
import { Refusal } from '../../utils/storage/recordFormat';

/** By subject, so that a notice goes only when its own subject is put right. */
export const useStorageNotice = create<{ notices: Record<string, StorageNotice> }>(() => ({ notices: {} }));

/** With no notice, withdraws the subject's. */
export function setNotice(subject: string, notice?: StorageNotice): void {
  const { [subject]: old, ...others } = useStorageNotice.getState().notices;
  if (old || notice) {
    useStorageNotice.setState({ notices: notice ? { ...others, [subject]: notice } : others });
  }
}

export const reportUnreadable = (subject: string, items: number): void =>
  setNotice(subject, items ? { problem: 'unreadable', items } : undefined);

/** Whether the write went through. If it did not, the driver is told, and offered `retry`. */
export async function reportWrite(
  subject: string,
  write: Promise<unknown>,
  retry?: () => void,
): Promise<boolean> {
  try {
    await write;
  } catch (error) {
    setNotice(
      subject,
      error instanceof Refusal ? { problem: error.problem } : { problem: 'writeFailed', retry },
    );
    return false;
  }
  setNotice(subject);
  // Storage answers again, so what could not be read may now open.
  for (const notice of Object.values(useStorageNotice.getState().notices)) {
    if (notice.problem === 'readFailed') notice.retry?.();
  }
  return true;
}
