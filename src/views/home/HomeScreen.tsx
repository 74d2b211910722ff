import { useDeferredValue, useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { MapCredit } from '../../components/map/MapCredit';
import { DraggablePanel } from '../../components/panel/DraggablePanel';
import { useEstimate } from '../../hooks/trip/useEstimate';
import { useRouting } from '../../hooks/trip/useRouting';
import { useBaseMap } from '../../hooks/useBaseMap';
import type { PanelSnap } from '../../types/map';
import type { ScreenProps } from '../screenProps';
import { PanelBody } from './PanelBody';
import { PanelHeader } from './PanelHeader';
import { TripControls } from './TripControls';
import { TripMap } from './TripMap';
import { TripStatus } from './TripStatus';

const Ground = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.mapSea};
`;

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { routing, isSearching, retry } = useRouting();
  const { estimate, chosen } = useEstimate(routing?.value, isSearching);
  const hasRadarRoutes = estimate?.source === 'radar';
  const baseMap = useBaseMap(useTheme().isDark, hasRadarRoutes);
  const [snap, setSnap] = useState<PanelSnap>('collapsed');
  const [coveredAbove, setCoveredAbove] = useState(0);
  const [coveredBelow, setCoveredBelow] = useState(0);
  if (!estimate && snap !== 'collapsed') setSnap('collapsed');

  const onCompare = () => setSnap('full');
  const priced = estimate && chosen && { estimate, chosen, onCompare };
  const body = priced && (
    <PanelBody
      {...priced}
      showsCards={snap === 'full'}
      onRetry={retry}
      onSetPrice={() => navigation.navigate('TripOptions')}
    />
  );
  // A collapsed panel hides its body, so there the total is drawn first and the body follows.
  const laterBody = useDeferredValue(body);

  return (
    <Ground role="main">
      <TripMap
        {...{ baseMap, estimate, chosen, coveredAbove, coveredBelow }}
        isOutsideTurkey={routing?.failure === 'outsideTurkey'}
      />
      <TripControls snap={snap} navigation={navigation} onCover={setCoveredAbove} />
      <DraggablePanel
        snap={snap}
        canMove={!!priced}
        onSnap={setSnap}
        onCover={setCoveredBelow}
        credit={<MapCredit usesRadar={!!baseMap.styleUrl || hasRadarRoutes} />}
        header={
          priced ? (
            <PanelHeader {...priced} isSearching={isSearching} snap={snap} />
          ) : (
            <TripStatus
              failure={routing?.failure}
              onRetry={retry}
              onChange={end => navigation.navigate('PlaceSearch', { end })}
            />
          )
        }
      >
        {priced && snap === 'collapsed' ? laterBody : body}
      </DraggablePanel>
    </Ground>
  );
}
