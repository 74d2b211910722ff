import { useMemo } from 'react';
import { Tip } from '../../components/base/Tip';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { changeJourney } from '../../hooks/trip/useTrip';
import { t } from '../../utils/i18n/translate';
import { betterTimes } from '../../utils/journey/betterTimes';
import { betterTimeText } from '../../utils/presenters/journey';

export function TimeTips({ offer: { plan, chosen } }: { offer: PlannedOffer }) {
  const tips = useMemo(() => betterTimes(plan, chosen, Date.now()), [plan, chosen]);
  return tips.map(tip => (
    <Tip
      key={tip.of}
      text={betterTimeText(tip)}
      action={t('journey.useTime')}
      onTake={() => changeJourney({ [tip.of]: tip.time })}
    />
  ));
}
