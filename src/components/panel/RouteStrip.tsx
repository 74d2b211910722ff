import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import type { PricedRoute } from '../../types/estimate';
import { routeName, totalText, wayWord } from '../../utils/presenters/route';
import { formatDuration, formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { Choice } from '../base/Choice';
import { Text } from '../base/Text';
import { TAG_TONES } from './RouteTags';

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
  routes: PricedRoute[];
  chosen: PricedRoute;
  onChoose(id: string): void;
}

/** The routes side by side, small enough for the collapsed panel. */
export const RouteStrip = ({ routes, chosen, onChoose }: RouteChoiceProps) => (
  <Strip role="radiogroup" aria-label={t('panel.routes')}>
    {routes.map(route => {
      const { facts, tags, isComplete, total } = route;
      const [name, time] = [routeName(route, routes), formatDuration(facts.minutes)];
      const tagTexts = tags.map(tag => t(`route.${tag}`));
      return (
        <Tile
          key={facts.id}
          role="radio"
          aria-checked={route === chosen}
          aria-label={[...tagTexts, name, totalText(route), time].join(', ')}
          $isChosen={route === chosen}
          onPress={() => onChoose(facts.id)}
        >
          <Text variant="tag" color={tags.length ? TAG_TONES[tags[0]] : 'quiet'} numberOfLines={1}>
            {tagTexts[0] ?? wayWord(route, routes)}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {`${isComplete ? '' : '≥ '}${formatMoney(total)}`}
          </Text>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {time}
          </Text>
        </Tile>
      );
    })}
  </Strip>
);
