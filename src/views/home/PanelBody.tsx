import { PLACE_LOOKS } from '../../components/along/placeLooks';
import { RoadworkLines } from '../../components/along/RoadworkLines';
import { Button } from '../../components/base/Button';
import { Heading } from '../../components/base/Heading';
import { Stack } from '../../components/base/layout';
import { Text } from '../../components/base/Text';
import { Warning } from '../../components/base/Warning';
import { Notices } from '../../components/panel/Notices';
import { RouteCards } from '../../components/panel/RouteCards';
import { useVehicleInUse } from '../../hooks/saved/useVehicleInUse';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { planAgain } from '../../hooks/trip/usePlanner';
import { chooseAtlas, pickRoute, useTrip } from '../../hooks/trip/useTrip';
import { useShare } from '../../hooks/useShare';
import { stationKindOf } from '../../utils/along/stations';
import { t } from '../../utils/i18n/translate';
import { texts } from '../../utils/lists/lists';
import { isPartial, planNotices, planWarnings, routeWarnings } from '../../utils/presenters/notices';
import { coverageText, noticeRows } from '../../utils/presenters/roadworks';
import { shareText } from '../../utils/presenters/shareText';
import { TimeTips } from '../journey/TimeTips';
import type { ScreenProps } from '../screenProps';
import { KeepActions } from './KeepActions';
import { RadarRetry } from './RadarRetry';
import { TimeOrMoney } from './TimeOrMoney';
import { TripBreakdown } from './TripBreakdown';

interface Props {
  offer: PlannedOffer;
  showsCards: boolean;
  navigation: ScreenProps<'Home'>['navigation'];
  onCompare(): void;
  onStations(): void;
}

export function PanelBody({ offer, showsCards, navigation, onCompare, onStations }: Props) {
  const { plan, routes, chosen } = offer;
  const isAtlasChosen = useTrip(trip => trip.isAtlasChosen);
  const { share, status } = useShare(shareText(plan, offer, useVehicleInUse().name));
  const warnings = [...(showsCards ? [] : routeWarnings(chosen)), ...planWarnings(plan, [chosen])];
  const notices = noticeRows(plan, chosen);
  const coverage = coverageText(plan, notices.length > 0);
  const stationKind = stationKindOf(plan.pricing.vehicle.fuelType);

  return (
    <Stack $gap="lg" $padX="lg" $padY="lg">
      {isPartial(plan) && (
        <Warning
          text={t('notice.partial')}
          action={<Button look="plain" label={t('action.retry')} onPress={planAgain} />}
        />
      )}
      {showsCards && (
        <>
          <TimeOrMoney offer={offer} />
          <RouteCards routes={routes} chosen={chosen} plan={plan} onChoose={pickRoute} />
          <Heading>{t('panel.breakdown')}</Heading>
        </>
      )}
      {notices.length > 0 && <RoadworkLines rows={notices} coverage={coverage} />}
      {warnings.map(warning => (
        <Warning key={warning} text={warning} />
      ))}
      {plan.metBarredCrossing && <Button label={t('home.useAtlas')} onPress={() => chooseAtlas(true)} />}
      <TimeTips offer={offer} />
      <TripBreakdown offer={offer} />
      <Stack $gap="sm">
        <Button
          icon="directions"
          label={t('directions.title')}
          onPress={() => navigation.navigate('Directions')}
        />
        <Button
          look="secondary"
          icon={PLACE_LOOKS[stationKind].icon}
          label={t(`along.many.${stationKind}`)}
          onPress={onStations}
        />
        <KeepActions offer={offer} onLog={entryId => navigation.navigate('Log', { entryId })} />
        {!showsCards && routes.length > 1 && (
          <Button look="secondary" icon="call-split" label={t('panel.compare')} onPress={onCompare} />
        )}
        <Button
          look="secondary"
          icon="calendar-clock-outline"
          label={t('journey.title')}
          onPress={() => navigation.navigate('Times')}
        />
        <Button look="secondary" icon="share-variant-outline" label={t('panel.share')} onPress={share} />
        {(status === 'copied' || status === 'failed') && (
          <Text variant="caption" color={status === 'copied' ? 'good' : 'danger'} align="center" role="alert">
            {t(status === 'copied' ? 'panel.copied' : 'panel.shareFailed')}
          </Text>
        )}
        <Button
          look="secondary"
          icon="pencil-outline"
          label={t('price.setOwn')}
          onPress={() => navigation.navigate('TripOptions')}
        />
        {isAtlasChosen && <RadarRetry />}
      </Stack>
      <Notices notices={texts([!notices.length && coverage, ...planNotices(plan, [chosen])])} />
      <Button look="plain" label={t('about.sourcesTitle')} onPress={() => navigation.navigate('About')} />
    </Stack>
  );
}
