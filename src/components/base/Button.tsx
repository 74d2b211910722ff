import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { type TypeStyle, radius, space } from '../../theme/scales';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: ['accent', 'onStrong'],
  secondary: ['accentSoft', 'accent'],
  plain: ['clear', 'accent'],
  danger: ['danger', 'onStrong'],
  plainDanger: ['clear', 'danger'],
} satisfies Record<string, [ground: ColorRole, ink: ColorRole]>;

const Shape = styled(Touchable)<{ $ground: ColorRole }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
  padding: ${space.sm}px ${({ $ground }) => ($ground === 'clear' ? space.sm : space.lg)}px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
  max-width: 100%;
`;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  textStyle?: TypeStyle;
}

export function Button({ label, look = 'primary', icon, textStyle = 'label', ...props }: Props) {
  const [ground, ink] = LOOKS[look];
  return (
    <Shape $ground={ground} {...props}>
      {icon && <Icon name={icon} color={ink} />}
      <Text variant={textStyle} color={ink} align="center">
        {label}
      </Text>
    </Shape>
  );
}
