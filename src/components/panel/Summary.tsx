import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import type { Estimate, PricedRoute } from '../../types/estimate';
import { lengthText, routeName } from '../../utils/presenters/route';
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

function cautionsOf(
  { isBarred, isComplete, doubt, oldTariffYear }: PricedRoute,
  estimate: Estimate,
): string[] {
  const isOutdated = estimate.arePricesStale || !!oldTariffYear;
  return [
    isBarred && t('charge.note.barred'),
    !isComplete && t('panel.caution.incomplete'),
    (doubt === 'mayBeUndercut' || estimate.isPartial) && t('panel.caution.doubt'),
    isOutdated && t('price.stale'),
  ].filter(caution => caution !== false);
}

export function Summary({ route, estimate, isBrief, children }: Props) {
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
        {cautionsOf(route, estimate).map(caution => (
          <Badge key={caution} label={caution} tone="warning" />
        ))}
      </Headline>
    </Padded>
  );
}
