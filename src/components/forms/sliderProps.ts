/** What the phone's slider and the browser's both take. It moves between the given whole numbers. */
export interface StepSliderProps {
  label: string;
  /** Spoken after the number. */
  unit: string;
  steps: number[];
  step: number;
  onChange(value: number): void;
}
