import type { IconName } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { SwitchTrack } from './SwitchTrack';

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const SwitchRow = ({ icon, label, hint, isOn, onChange }: Props) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    icon={icon}
    title={label}
    details={[hint]}
    onPress={() => onChange(!isOn)}
    trailing={<SwitchTrack isOn={isOn} />}
  />
);
