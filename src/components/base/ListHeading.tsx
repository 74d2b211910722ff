import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import { Heading } from './Heading';

const Inset = styled.View`
  padding: ${space.lg}px ${space.lg}px ${space.sm}px;
`;

export const ListHeading = ({ children }: { children: string }) => (
  <Inset>
    <Heading>{children}</Heading>
  </Inset>
);
