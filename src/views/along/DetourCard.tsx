import { useMemo, useState } from 'react';
import { Button } from '../../components/base/Button';
import { Row, Stack } from '../../components/base/layout';
import { Progress } from '../../components/base/Progress';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Warning } from '../../components/base/Warning';
import { SwitchTrack } from '../../components/forms/SwitchTrack';
import { useDetour } from '../../hooks/along/useDetour';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { useShownFailure } from '../../hooks/trip/useShownFailure';
import type { PassedPlace } from '../../types/along';
import { t } from '../../utils/i18n/translate';
import { detourCostText, detourTollText, detourTotalText } from '../../utils/presenters/detour';

interface Props {
  offer: PlannedOffer;
  place: PassedPlace;
  onAdded(): void;
}

/** What stopping at a place costs. Map data seldom says which places are service areas, so the driver can. */
export function DetourCard({ offer, place, onAdded }: Props) {
  const [access, setAccess] = useState(place.access);
  const passed = useMemo(() => ({ ...place, access }), [place, access]);
  const { detour, failure, refusal, add } = useDetour(offer, passed);
  const shownFailure = useShownFailure(failure);
  if (refusal) return <Warning text={t(refusal === 'full' ? 'stops.limit' : `detour.refused.${refusal}`)} />;

  const isServiceArea = access === 'serviceArea';
  const tolls = detour && (detourTollText(detour) ?? (isServiceArea && t('detour.keepsTicket')));
  return (
    <Stack $gap="sm">
      {shownFailure && <Warning text={t(`failure.${shownFailure}`)} />}
      {!detour && !failure && <Progress label={t('detour.working')} />}
      {detour && (
        <Stack role="status">
          <Row $gap="xs" $spread $wrap>
            <Text variant="title">{detourCostText(detour)}</Text>
            <Text variant="note" color="quiet">
              {detourTotalText(detour)}
            </Text>
          </Row>
          {!!tolls && (
            <Text variant="note" color={detour.splitRoad ? 'tolls' : 'quiet'}>
              {tolls}
            </Text>
          )}
          <Text variant="note" color="quiet">
            {t('disclaimer')}
          </Text>
        </Stack>
      )}
      {access !== 'openRoad' && (
        <Touchable
          role="switch"
          aria-checked={isServiceArea}
          onPress={() => setAccess(isServiceArea ? 'offMotorway' : 'serviceArea')}
        >
          <Row $gap="sm" $spread>
            <Text variant="figure">{t('detour.isServiceArea')}</Text>
            <SwitchTrack isOn={isServiceArea} />
          </Row>
        </Touchable>
      )}
      <Button
        icon="plus"
        textStyle="chip"
        label={t('detour.add')}
        disabled={!!failure}
        onPress={() => {
          add();
          onAdded();
        }}
      />
    </Stack>
  );
}
