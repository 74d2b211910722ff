import type { Instant } from '../../types/journey';

/** What the phone's picker and the browser's both take. It shows Turkey's clock, wherever the device is. */
export interface TimeInputProps {
  label: string;
  value: Instant;
  onChange(time: Instant): void;
}
