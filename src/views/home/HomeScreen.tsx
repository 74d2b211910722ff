import { useEffect, useMemo, useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { StatusSheet } from '../../components/home/StatusSheet';
import { TURKEY } from '../../components/map/canvasProps';
import { MapCredit } from '../../components/map/MapCredit';
import { RouteMap } from '../../components/map/RouteMap';
import { useEstimate } from '../../hooks/trip/useEstimate';
import { useRouting } from '../../hooks/trip/useRouting';
import { chooseRoute, useTrip } from '../../hooks/trip/useTrip';
import { useBaseMap } from '../../hooks/useBaseMap';
import { useMapFrame } from '../../hooks/useMapFrame';
import type { Estimate } from '../../types/estimate';
import type { PanelSnap } from '../../types/map';
import { positionOf } from '../../utils/places/locate';
import type { ScreenProps } from '../screenProps';
import { CostPanel } from './CostPanel';
import { TripControls } from './TripControls';
import { TripStatus } from './TripStatus';

const Ground = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.mapSea};
`;

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { from, to } = useTrip();
  const { routing, isSearching, retry } = useRouting();
  const { estimate, chosen } = useEstimate(routing?.value, isSearching);
  const { tryLiveMap, ...baseMap } = useBaseMap(useTheme().isDark);
  const [snap, setSnap] = useState<PanelSnap>('collapsed');
  const [coveredAbove, setCoveredAbove] = useState(0);
  const [coveredBelow, setCoveredBelow] = useState(0);

  // Routes from Radar show that the network is back.
  const liveRoutes = routing?.value?.source === 'radar' ? routing.value : undefined;
  useEffect(() => liveRoutes && tryLiveMap(), [liveRoutes, tryLiveMap]);

  // The same array for as long as the same routes are offered, so that a new price redraws no line.
  const lines = useShallow((priced?: Estimate) => priced?.routes.map(({ facts }) => facts) ?? [])(estimate);
  const ends = useMemo(() => (from && to ? [from, to].map(positionOf) : undefined), [from, to]);
  const frame = useMapFrame(
    chosen?.facts.line ?? (routing?.failure === 'outsideTurkey' ? undefined : ends),
    TURKEY,
    coveredAbove,
    coveredBelow,
  );
  const credit = <MapCredit usesRadar={!!baseMap.styleUrl || !!liveRoutes} />;

  return (
    <Ground role="main">
      <RouteMap
        {...{ ...baseMap, from, to, frame }}
        routes={lines}
        chosenId={chosen?.facts.id}
        charges={chosen?.lines}
        onChoose={chooseRoute}
      />
      <TripControls snap={estimate ? snap : 'collapsed'} navigation={navigation} onCover={setCoveredAbove} />
      {estimate && chosen ? (
        <CostPanel
          {...{ estimate, chosen, isSearching, snap, credit }}
          onSnap={setSnap}
          onCover={setCoveredBelow}
          onRetry={retry}
          onSetPrice={() => navigation.navigate('TripOptions')}
        />
      ) : (
        <StatusSheet credit={credit} onCover={setCoveredBelow}>
          <TripStatus
            failure={routing?.failure}
            onRetry={retry}
            onChange={end => navigation.navigate('PlaceSearch', { end })}
          />
        </StatusSheet>
      )}
    </Ground>
  );
}
