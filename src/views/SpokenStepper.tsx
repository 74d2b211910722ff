import { type ComponentProps, useState } from 'react';
import { Stepper } from '../components/forms/Stepper';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** VoiceOver stays on the button that was pressed, so it is told the count that came of it. */
export function SpokenStepper({ onChange, ...props }: ComponentProps<typeof Stepper>) {
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? `${props.label}: ${props.value}` : undefined);
  return (
    <Stepper
      {...props}
      onChange={value => {
        setHasStepped(true);
        onChange(value);
      }}
    />
  );
}
