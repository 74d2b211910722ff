import { type ReactNode, useDeferredValue } from 'react';

/** Drawn just after its screen, so that the tap that opens the screen answers at once. */
export const Deferred = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
