import { memo } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { radius, size } from '../../theme/scales';
import { Icon, type IconName } from './Icon';

const Disc = styled.View<{ $color: ColorRole }>`
  width: ${size.tile}px;
  height: ${size.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export const KindTile = memo(({ icon, color }: { icon: IconName; color: ColorRole }) => (
  <Disc $color={color}>
    <Icon name={icon} color="onStrong" />
  </Disc>
));
