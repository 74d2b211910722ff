import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, memo, useMemo } from 'react';
import { PlaceLine } from '../../components/along/PlaceLine';
import { PLACE_LOOKS } from '../../components/along/placeLooks';
import { Button } from '../../components/base/Button';
import { Captions } from '../../components/base/Captions';
import { EmptyState } from '../../components/base/EmptyState';
import { Stack } from '../../components/base/layout';
import { Progress } from '../../components/base/Progress';
import { Warning } from '../../components/base/Warning';
import type { Roadside } from '../../hooks/along/useRoadside';
import type { PassedPlace } from '../../types/along';
import type { Kurus } from '../../types/estimate';
import type { Plan } from '../../types/plan';
import { cheapestProvince, priceAt } from '../../utils/along/stations';
import { t } from '../../utils/i18n/translate';
import { listNotes, placeRow, sourceTexts } from '../../utils/presenters/along';
import { List } from '../List';

function WhyEmpty({ kind, source, isLoading, problem, retry }: Roadside) {
  const { icon } = PLACE_LOOKS[kind];
  if (source) return <EmptyState icon={icon} title={t('along.noneTitle')} hint={t('along.noneHint')} />;
  if (isLoading || !problem) {
    return (
      <Stack $padX="lg" $padY="xl">
        <Progress label={t('along.loading')} />
      </Stack>
    );
  }
  return (
    <EmptyState
      icon={problem === 'offline' ? 'wifi-off' : icon}
      title={t('along.noListTitle')}
      hint={t(`along.noList.${problem}`)}
    >
      {retry && <Button look="secondary" label={t('action.retry')} onPress={retry} />}
    </EmptyState>
  );
}

/** Radar's list covers only a part of the route, so this stands above it. */
function RadarSearch({ source, isLoading, problem, searchMore }: Roadside) {
  if (source?.from !== 'radar') return null;
  return (
    <Stack $gap="sm" $padX="lg" $padY="sm">
      <Captions lines={[sourceTexts(source).join(' ')]} />
      {problem && <Warning text={t(`along.noList.${problem}`)} />}
      {isLoading && <Progress label={t('along.loading')} />}
      {searchMore && (
        <Button look="secondary" icon="magnify" label={t('along.searchMore')} onPress={searchMore} />
      )}
    </Stack>
  );
}

interface Props extends Pick<FlashListProps<PassedPlace>, 'renderScrollComponent' | 'initialScrollIndex'> {
  roadside: Roadside;
  places: PassedPlace[];
  plan: Plan;
  selected?: PassedPlace;
  header?: ReactElement;
  onSelect(key?: string): void;
}

interface LineProps extends Pick<Props, 'plan' | 'onSelect'> {
  place: PassedPlace;
  /** The lowest price on the list. */
  least?: Kurus;
  isSelected: boolean;
}

const Line = memo(({ place, plan, least, isSelected, onSelect }: LineProps) => (
  <PlaceLine
    row={placeRow(place, plan)}
    isSelected={isSelected}
    isCheapest={!!least && priceAt(place, plan)?.kurus === least}
    onPress={() => onSelect(isSelected ? undefined : place.key)}
  />
));

/** Places in travel order, or why there are none. */
export function RoadsideList({ roadside, places, plan, selected, header, onSelect, ...list }: Props) {
  const { source } = roadside;
  const least = useMemo(() => cheapestProvince(places, plan)?.price.kurus, [places, plan]);
  const notes = useMemo(() => (places.length ? listNotes(places, plan) : []), [places, plan]);
  return (
    <List
      {...list}
      data={places}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <Line {...{ plan, least, onSelect }} place={item} isSelected={item.key === selected?.key} />
      )}
      ListHeaderComponent={
        <>
          {header}
          <RadarSearch {...roadside} />
        </>
      }
      ListEmptyComponent={<WhyEmpty {...roadside} />}
      ListFooterComponent={
        <Stack $gap="sm" $padX="lg" $padY="lg">
          <Captions lines={[...notes, ...(source?.from === 'server' ? sourceTexts(source) : [])]} />
        </Stack>
      }
    />
  );
}
