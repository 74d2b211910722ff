import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/** A covered screen has no size in a browser, and a FlashList on it would measure itself for ever. */
export const WhileInFront = ({ children }: { children: ReactNode }) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
