import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const Centred = styled(Touchable)`
  align-items: center;
`;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorRole;
}

export const IconButton = ({ icon, label, color = 'accent', ...props }: Props) => (
  <Centred aria-label={label} {...props}>
    <Icon name={icon} color={color} scale="lg" />
  </Centred>
);
