import { type ReactNode, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/base/Button';
import { Progress } from '../../components/base/Progress';
import { DraggablePanel } from '../../components/panel/DraggablePanel';
import { RouteStrip } from '../../components/panel/RouteStrip';
import { Summary } from '../../components/panel/Summary';
import { chooseRoute } from '../../hooks/trip/useTrip';
import { size } from '../../theme/scales';
import { LARGE_TEXT_SCALE } from '../../theme/theme';
import type { Estimate, PricedRoute } from '../../types/estimate';
import type { PanelSnap } from '../../types/map';
import { formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { PanelBody } from './PanelBody';

interface Props {
  estimate: Estimate;
  chosen: PricedRoute;
  isSearching: boolean;
  snap: PanelSnap;
  credit: ReactNode;
  onSnap(snap: PanelSnap): void;
  onCover(height: number): void;
  onRetry(): void;
  onSetPrice(): void;
}

export function CostPanel({
  estimate,
  chosen,
  isSearching,
  snap,
  credit,
  onSnap,
  onCover,
  onRetry,
  onSetPrice,
}: Props) {
  const { height } = useWindowDimensions();
  const isCramped = useTheme().textScale > LARGE_TEXT_SCALE || height < size.tallWindow;
  const showsCards = snap === 'full';
  const showsChoice = !showsCards && !isSearching && estimate.routes.length > 1;
  const cheaper = estimate.routes.find(
    ({ tags, total }) => tags.includes('cheapest') && total < chosen.total,
  );
  // A collapsed panel hides its body, so the total is drawn first.
  const hasBody = useDeferredValue(true, snap !== 'collapsed');

  const header = (
    <Summary route={chosen} estimate={estimate} isBrief={isCramped || showsCards}>
      {isSearching && <Progress label={t('home.loadingMore')} />}
      {showsChoice && !isCramped && (
        <RouteStrip routes={estimate.routes} chosen={chosen} onChoose={chooseRoute} />
      )}
      {showsChoice && isCramped && snap === 'collapsed' && cheaper && (
        <Button
          look="secondary"
          textStyle="chip"
          label={t('panel.cheaperOne', { amount: formatMoney(cheaper.total) })}
          onPress={() => onSnap('full')}
        />
      )}
    </Summary>
  );
  return (
    <DraggablePanel {...{ snap, onSnap, onCover, credit, header }}>
      {hasBody && (
        <PanelBody
          {...{ estimate, chosen, showsCards, onRetry, onSetPrice }}
          onCompare={() => onSnap('full')}
        />
      )}
    </DraggablePanel>
  );
}
