import { create } from 'zustand';

export type Deletable = 'trip' | 'log' | 'vehicle';

interface Deletion {
  text: string;
  /** Whether it was stored. */
  undo(): Promise<boolean>;
}

/** The last deletion of each kind, for as long as it can be undone. */
export const useDeletion = create<Partial<Record<Deletable, Deletion>>>(() => ({}));

export const offerUndo = (kind: Deletable, deletion: Deletion): void =>
  useDeletion.setState({ [kind]: deletion });

export const forgetDeletion = (kind: Deletable): void => useDeletion.setState({ [kind]: undefined });

export async function undoDeletion(kind: Deletable): Promise<void> {
  const deletion = useDeletion.getState()[kind];
  if ((await deletion?.undo()) && useDeletion.getState()[kind] === deletion) forgetDeletion(kind);
}
