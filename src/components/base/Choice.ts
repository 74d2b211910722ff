import styled from 'styled-components/native';
import { radius, size } from '../../theme/scales';
import { Touchable } from './Touchable';

/** A tile that shows whether it is the chosen one of its group. */
export const Choice = styled(Touchable)<{ $isChosen: boolean }>`
  border-radius: ${radius.md}px;
  border: ${size.border}px solid
    ${({ theme, $isChosen }) => ($isChosen ? theme.colors.accent : theme.colors.clear)};
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.colors.surface : theme.colors.sunken)};
`;
