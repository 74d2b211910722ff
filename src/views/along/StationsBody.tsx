import { useMemo, useState } from 'react';
import { ChipFilter } from '../../components/along/ChipFilter';
import { Finding } from '../../components/along/Finding';
import { Stack } from '../../components/base/layout';
import { PanelScroller } from '../../components/panel/PanelScroll';
import type { Stations } from '../../hooks/along/useStations';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { cheapestProvince, longestGap } from '../../utils/along/stations';
import { t } from '../../utils/i18n/translate';
import { cheapestTexts, gapTexts } from '../../utils/presenters/along';
import { RoadsideList } from './RoadsideList';

interface Props {
  offer: PlannedOffer;
  stations: Stations;
  onSelect(key?: string): void;
}

export function StationsBody({ offer: { plan, chosen }, stations, onSelect }: Props) {
  const { roadside, brands, brand, shown, selected, lastKey, filter } = stations;
  const cheapest = useMemo(() => cheapestProvince(shown, plan), [shown, plan]);
  const [lastRow] = useState(() => shown.findIndex(({ key }) => key === lastKey));
  // Where Radar has not searched, an empty stretch means nothing.
  const isWhole = roadside.source?.from === 'server';
  const header = shown.length ? (
    <Stack $gap="md" $padY="md">
      {brands.length > 0 && (
        <ChipFilter
          label={t('along.brands')}
          groups={brands}
          total={roadside.places.length}
          chosen={brand}
          onChoose={filter}
        />
      )}
      <Stack $gap="md" $padX="lg">
        {cheapest && <Finding icon="tag-outline" color="good" lines={cheapestTexts(cheapest, plan)} />}
        {isWhole && (
          <Finding icon="map-marker-distance" color="text" lines={gapTexts(longestGap(shown, chosen.km))} />
        )}
      </Stack>
    </Stack>
  ) : undefined;
  return (
    <RoadsideList
      {...{ roadside, plan, selected, header, onSelect }}
      places={shown}
      initialScrollIndex={lastRow > 0 ? lastRow : undefined}
      renderScrollComponent={PanelScroller}
    />
  );
}
