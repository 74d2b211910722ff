import { create } from 'zustand';
import type { StorageNotice } from '../../types/storage';

export const useStorageNotice = create<{ notice?: StorageNotice }>(() => ({}));

export const dismissStorageNotice = (): void => useStorageNotice.setState({ notice: undefined });

/** Whether the write went through. If it did not, the driver is told. */
export async function reportWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    if (useStorageNotice.getState().notice?.kind === 'writeFailed') dismissStorageNotice();
    return true;
  } catch {
    useStorageNotice.setState({ notice: { kind: 'writeFailed' } });
    return false;
  }
}
