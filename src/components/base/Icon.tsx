import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { size } from '../../theme/scales';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorRole;
  scale?: keyof typeof size.icon;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(({ name, color = 'quiet', scale = 'md' }: Props) => (
  <MaterialDesignIcons name={name} size={size.icon[scale]} color={useTheme().colors[color]} aria-hidden />
));
