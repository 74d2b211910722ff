import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { size, space } from '../../theme/scales';
import { Captions } from './Captions';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${size.row}px;
  padding: ${space.sm}px ${space.lg}px;
`;

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  details?: string[];
  icon?: IconName;
  iconColor?: ColorRole;
  color?: ColorRole;
  trailing?: ReactNode;
}

export const ListRow = ({
  title,
  details = [],
  icon,
  color,
  iconColor = color,
  trailing,
  ...props
}: Props) => (
  <Shape {...props}>
    {icon && <Icon name={icon} color={iconColor} scale="lg" />}
    <Stack $fill>
      <Text variant="body" color={color}>
        {title}
      </Text>
      <Captions lines={details} />
    </Stack>
    {trailing}
  </Shape>
);
