import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import type { Estimate, PricedRoute } from '../../types/estimate';
import { lengthText, routeName } from '../../utils/i18n/describeRoute';
import { formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { Badge } from '../base/Badge';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { CostBar } from './CostBar';

const Padded = styled(Stack)`
  padding: ${space.lg + space.xs}px ${space.lg}px ${space.md}px;
`;

const Headline = styled(Row)`
  column-gap: ${space.md}px;
`;

const Beside = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

interface Props {
  route: PricedRoute;
  estimate: Estimate;
  /** Leaves out what the panel's body repeats, where there is little room. */
  isBrief: boolean;
  children?: ReactNode;
}

function cautionOf({ isBarred, isComplete, doubt }: PricedRoute, { isPartial, arePricesStale }: Estimate) {
  if (isBarred) return t('charge.note.barred');
  if (!isComplete) return t('panel.caution.incomplete');
  if (doubt || isPartial) return t('panel.caution.doubt');
  return arePricesStale ? t('price.stale') : undefined;
}

export function Summary({ route, estimate, isBrief, children }: Props) {
  const caution = cautionOf(route, estimate);
  return (
    <Padded $gap="sm">
      <Headline $wrap aria-live="polite">
        <Text variant="total" role="heading" aria-level={1}>
          {!route.isComplete && <Text variant="chip" color="warning">{`${t('route.atLeastLabel')} `}</Text>}
          {formatMoney(route.total)}
        </Text>
        <Beside>
          <Text variant="chip">{lengthText(route)}</Text>
          <Text variant="note" color="quiet" numberOfLines={1}>
            {routeName(route, estimate.routes)}
          </Text>
        </Beside>
      </Headline>
      <CostBar route={route} fuelType={estimate.fuelType} hasLegend={!isBrief} />
      {children}
      <Headline $wrap $spread $gap="xs">
        <Text variant="note" color="quiet">
          {t('disclaimer')}
        </Text>
        {caution && <Badge label={caution} tone="warning" />}
      </Headline>
    </Padded>
  );
}
