import styled from 'styled-components/native';
import { radius, size, space } from '../../theme/scales';
import type { IconName } from '../base/Icon';
import { ListRow } from '../base/ListRow';

// Drawn, because the whole row is the control: a real Switch inside it would be a second one.
const Track = styled.View<{ $isOn: boolean }>`
  width: ${size.row}px;
  padding: ${space.xs}px;
  border-radius: ${radius.round}px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.outline)};
`;

const Thumb = styled.View`
  width: ${size.icon.lg}px;
  height: ${size.icon.lg}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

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
    trailing={
      <Track $isOn={isOn}>
        <Thumb />
      </Track>
    }
  />
);
