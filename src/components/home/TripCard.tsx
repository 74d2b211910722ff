import styled from 'styled-components/native';
import { radius, space } from '../../theme/scales';
import type { Place } from '../../types/places';
import type { TripEnd } from '../../types/trip';
import { t } from '../../utils/i18n/translate';
import { detailOf } from '../../utils/presenters/place';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Hairline, Row, Stack, floating } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const Card = styled(Row)`
  ${floating}
  border-radius: ${radius.lg}px;
  padding: ${space.hair}px ${space.xs}px ${space.hair}px ${space.lg}px;
`;

interface Props extends Partial<Record<TripEnd, Place>> {
  onChoose(end: TripEnd): void;
  onSwap(): void;
}

function EndField({ end, place, onChoose }: { end: TripEnd; place?: Place } & Pick<Props, 'onChoose'>) {
  const shown = place?.label ?? t(`home.${end}Hint`);
  const detail = place && detailOf(place);
  return (
    <Touchable aria-label={`${t(`home.${end}`)}: ${shown}`} onPress={() => onChoose(end)}>
      <Row $gap="md">
        <Icon
          name={end === 'from' ? 'circle-double' : 'map-marker'}
          color={end === 'from' ? 'quiet' : 'accent'}
        />
        <Text variant="place" color={place ? 'text' : 'quiet'} numberOfLines={1}>
          {shown}
          {!!detail && <Text variant="place" color="quiet">{`, ${detail}`}</Text>}
        </Text>
      </Row>
    </Touchable>
  );
}

export const TripCard = ({ from, to, onChoose, onSwap }: Props) => (
  <Card $gap="xs">
    <Stack $fill>
      <EndField end="from" place={from} onChoose={onChoose} />
      <Hairline />
      <EndField end="to" place={to} onChoose={onChoose} />
    </Stack>
    <IconButton icon="swap-vertical" label={t('home.swap')} disabled={!from && !to} onPress={onSwap} />
  </Card>
);
