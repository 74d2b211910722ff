import { Button } from '../../components/base/Button';
import { Heading } from '../../components/base/Heading';
import { Stack } from '../../components/base/layout';
import { Text } from '../../components/base/Text';
import { Warning } from '../../components/base/Warning';
import { Breakdown } from '../../components/panel/Breakdown';
import { Notices } from '../../components/panel/Notices';
import { RouteCards } from '../../components/panel/RouteCards';
import { useVehicleInUse } from '../../hooks/saved/useVehicleInUse';
import { chooseAtlas, chooseRoute, useTrip } from '../../hooks/trip/useTrip';
import { useShare } from '../../hooks/useShare';
import type { Estimate, PricedRoute } from '../../types/estimate';
import { estimateNotices } from '../../utils/presenters/bill';
import { routeWarnings } from '../../utils/presenters/route';
import { shareText } from '../../utils/presenters/shareText';
import { t } from '../../utils/i18n/translate';

interface Props {
  estimate: Estimate;
  chosen: PricedRoute;
  showsCards: boolean;
  onCompare(): void;
  onRetry(): void;
  onSetPrice(): void;
}

export function PanelBody({ estimate, chosen, showsCards, onCompare, onRetry, onSetPrice }: Props) {
  const { from, to, isAtlasChosen } = useTrip();
  const names = { from: from?.label ?? '', to: to?.label ?? '', vehicle: useVehicleInUse().name };
  const { share, status } = useShare(shareText(names, chosen, estimate));
  const { routes, fuelType, isPartial, metBarredCrossing } = estimate;

  return (
    <Stack $gap="lg" $padX="lg" $padY="lg">
      {isPartial && (
        <Warning
          text={t('notice.partial')}
          action={<Button look="plain" label={t('action.retry')} onPress={onRetry} />}
        />
      )}
      {showsCards ? (
        <>
          <RouteCards routes={routes} chosen={chosen} fuelType={fuelType} onChoose={chooseRoute} />
          <Heading>{t('panel.breakdown')}</Heading>
        </>
      ) : (
        routeWarnings(chosen).map(warning => <Warning key={warning} text={warning} />)
      )}
      {metBarredCrossing && <Button label={t('home.useAtlas')} onPress={() => chooseAtlas(true)} />}
      <Breakdown route={chosen} estimate={estimate} />
      <Stack $gap="sm">
        {!showsCards && routes.length > 1 && (
          <Button icon="call-split" label={t('panel.compare')} onPress={onCompare} />
        )}
        <Button look="secondary" icon="share-variant-outline" label={t('panel.share')} onPress={share} />
        {(status === 'copied' || status === 'failed') && (
          <Text variant="caption" color={status === 'copied' ? 'good' : 'danger'} align="center" role="alert">
            {t(status === 'copied' ? 'panel.copied' : 'panel.shareFailed')}
          </Text>
        )}
        <Button look="secondary" icon="pencil-outline" label={t('price.setOwn')} onPress={onSetPrice} />
        {isAtlasChosen && (
          <Button look="secondary" icon="refresh" label={t('home.tryRadar')} onPress={onRetry} />
        )}
      </Stack>
      <Notices notices={estimateNotices(estimate, [chosen])} />
    </Stack>
  );
}
