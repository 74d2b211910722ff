import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { PlaceLine } from '../../components/along/PlaceLine';
import { PLACE_LOOKS } from '../../components/along/placeLooks';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Stack } from '../../components/base/layout';
import { Progress } from '../../components/base/Progress';
import { Text } from '../../components/base/Text';
import { Warning } from '../../components/base/Warning';
import type { Roadside } from '../../hooks/along/useRoadside';
import type { PassedPlace } from '../../types/along';
import type { Plan } from '../../types/plan';
import { cheapestProvince, priceAt } from '../../utils/along/stations';
import { t } from '../../utils/i18n/translate';
import { listNotes, placeRow, sourceTexts } from '../../utils/presenters/along';
import { SEARCH_LIST } from '../searchList';

const Note = ({ text }: { text: string }) => (
  <Text variant="caption" color="quiet">
    {text}
  </Text>
);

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
      <Note text={sourceTexts(source).join(' ')} />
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

/** Places in travel order, or why there are none. */
export function RoadsideList({ roadside, places, plan, selected, header, onSelect, ...list }: Props) {
  const { source } = roadside;
  const least = useMemo(() => cheapestProvince(places, plan)?.price.kurus, [places, plan]);
  const notes = useMemo(() => (places.length ? listNotes(places, plan) : []), [places, plan]);
  // A FlashList on a hidden screen freezes a browser's tab.
  if (!useIsFocused()) return null;
  return (
    <FlashList
      {...SEARCH_LIST}
      {...list}
      data={places}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <PlaceLine
          row={placeRow(item, plan)}
          isSelected={item.key === selected?.key}
          isCheapest={!!least && priceAt(item, plan)?.kurus === least}
          onPress={() => onSelect(item.key === selected?.key ? undefined : item.key)}
        />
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
          {[...notes, ...(source?.from === 'server' ? sourceTexts(source) : [])].map(text => (
            <Note key={text} text={text} />
          ))}
        </Stack>
      }
    />
  );
}
