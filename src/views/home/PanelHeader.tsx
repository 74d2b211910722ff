import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/base/Button';
import { Progress } from '../../components/base/Progress';
import { RouteStrip } from '../../components/panel/RouteStrip';
import { Summary } from '../../components/panel/Summary';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { pickRoute } from '../../hooks/trip/useTrip';
import { size } from '../../theme/scales';
import { LARGE_TEXT_SCALE } from '../../theme/theme';
import type { PanelSnap } from '../../types/map';
import { formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { cautionsOf } from '../../utils/presenters/notices';
import { routeName } from '../../utils/presenters/routeNames';

interface Props {
  offer: PlannedOffer;
  snap: PanelSnap;
  onCompare(): void;
}

/** The total, and as much of the choice of routes as the screen has room for. */
export function PanelHeader({ offer: { plan, routes, chosen }, snap, onCompare }: Props) {
  const { height } = useWindowDimensions();
  const isCramped = useTheme().textScale > LARGE_TEXT_SCALE || height < size.tallWindow;
  const { isSearching } = plan;
  const showsStrip = !isCramped && snap !== 'full' && !isSearching && routes.length > 1;
  const cheaper = routes.find(({ tags, total }) => tags.includes('cheapest') && total < chosen.total);

  return (
    <Summary
      route={chosen}
      name={routeName(chosen, routes)}
      fuelType={plan.pricing.vehicle.fuelType}
      cautions={cautionsOf(chosen, plan)}
      isBrief={isCramped || snap === 'full'}
    >
      {isSearching && <Progress label={t('home.loadingMore')} />}
      {showsStrip && <RouteStrip routes={routes} chosen={chosen} onChoose={pickRoute} />}
      {isCramped && snap === 'collapsed' && cheaper && (
        <Button
          look="secondary"
          textStyle="chip"
          label={t('panel.cheaperOne', { amount: formatMoney(cheaper.total) })}
          onPress={onCompare}
        />
      )}
    </Summary>
  );
}
