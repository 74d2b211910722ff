import type { FallbackProps } from 'react-error-boundary';
import styled from 'styled-components/native';
import { Column } from '../components/base/layout';
import { Failure } from '../components/home/Failure';
import { t } from '../utils/i18n/translate';

const Ground = styled.View`
  flex: 1;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Stands in for the whole app after a screen has thrown. */
export const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => (
  <Ground role="main">
    <Column>
      <Failure
        icon="alert-circle-outline"
        message={t('home.crashed')}
        waysOn={[{ label: t('home.restart'), onPress: () => resetErrorBoundary() }]}
      />
    </Column>
  </Ground>
);
