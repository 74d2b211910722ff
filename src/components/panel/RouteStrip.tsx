import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import type { OfferedRoute } from '../../types/estimate';
import { totalText } from '../../utils/presenters/route';
import { routeNames } from '../../utils/presenters/routeNames';
import { formatDuration, formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { Choice } from '../base/Choice';
import { Text } from '../base/Text';
import { shownTags } from './RouteTags';

const Strip = styled.View`
  flex-direction: row;
  gap: ${space.sm}px;
`;

const Tile = styled(Choice)`
  flex: 1;
  justify-content: flex-start;
  padding: ${space.xs}px ${space.sm}px;
`;

export interface RouteChoiceProps {
  routes: OfferedRoute[];
  chosen: OfferedRoute;
  onChoose(route: OfferedRoute): void;
}

/** The routes side by side, small enough for the collapsed panel. */
export function RouteStrip({ routes, chosen, onChoose }: RouteChoiceProps) {
  const names = routeNames(routes);
  return (
    <Strip role="radiogroup" aria-label={t('panel.routes')}>
      {routes.map((route, index) => {
        const [tags, time] = [shownTags(route.tags), formatDuration(route.minutes)];
        return (
          <Tile
            key={route.id}
            role="radio"
            aria-checked={route === chosen}
            aria-label={[...tags.map(({ label }) => label), names[index], totalText(route), time].join(', ')}
            $isChosen={route === chosen}
            onPress={() => onChoose(route)}
          >
            <Text variant="label" numberOfLines={1}>
              {`${route.isComplete ? '' : '≥ '}${formatMoney(route.total)}`}
            </Text>
            <Text variant="caption" color="quiet" numberOfLines={1}>
              {time}
            </Text>
            {tags.map(({ label, tone }) => (
              <Text key={label} variant="tag" color={tone} numberOfLines={1}>
                {label}
              </Text>
            ))}
            {!tags.length && (
              <Text variant="tag" color="quiet" numberOfLines={2}>
                {names[index]}
              </Text>
            )}
          </Tile>
        );
      })}
    </Strip>
  );
}
