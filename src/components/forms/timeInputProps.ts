import type { Instant } from '../../types/journey';

/** What the phone's picker and the browser's both take. It shows Turkey's clock, wherever the device is. */
export interface TimeInputProps {
  label: string;
  value: Instant;
  /** Picks a day, and leaves the hour as it is. */
  isDayOnly?: boolean;
  onChange(time: Instant): void;
}
