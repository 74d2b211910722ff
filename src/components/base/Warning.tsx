import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { radius } from '../../theme/scales';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const Ground = styled(Row)`
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.warningSoft};
`;

interface Props {
  text: string;
  /** Beside the text, where `children` go under it. */
  action?: ReactNode;
  children?: ReactNode;
}

export const Warning = ({ text, action, children }: Props) => (
  <Ground $gap="sm" $padX="md" $padY="sm" role="alert">
    <Icon name="alert-outline" color="warning" />
    <Stack $fill>
      <Text variant="caption" color="warning">
        {text}
      </Text>
      {children}
    </Stack>
    {action}
  </Ground>
);
