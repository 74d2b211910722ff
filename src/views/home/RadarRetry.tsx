import { Button } from '../../components/base/Button';
import { Progress } from '../../components/base/Progress';
import { Warning } from '../../components/base/Warning';
import { useRadarRetry } from '../../hooks/trip/useRadarRetry';
import { t } from '../../utils/i18n/translate';

export function RadarRetry() {
  const { isTrying, failure, retry } = useRadarRetry();
  return (
    <>
      {isTrying && <Progress label={t('home.loading')} />}
      {failure && <Warning text={t(`failure.${failure}`)} />}
      <Button look="secondary" icon="refresh" label={t('home.tryRadar')} onPress={retry} />
    </>
  );
}
