import styled from 'styled-components/native';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/layout';
import { amendEntry } from '../../hooks/history/useEntry';
import { useKeep, useKeptEntry } from '../../hooks/history/useKeeping';
import type { PlannedOffer } from '../../hooks/trip/useOffer';
import { t } from '../../utils/i18n/translate';

const Half = styled(Button)`
  flex-grow: 1;
`;

export function KeepActions({ offer, onLog }: { offer: PlannedOffer; onLog(entryId: string): void }) {
  const keep = useKeep(offer);
  const isSaved = !!useKeptEntry(offer)?.isSaved;
  const withEntry = (act: (id: string) => unknown) => async () => {
    const id = await keep(true);
    if (id) act(id);
  };
  return (
    <Row $gap="sm" $wrap>
      <Half
        look="secondary"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'history.isSaved' : 'history.save')}
        accessibilityHint={isSaved ? t('history.unsave') : undefined}
        onPress={withEntry(id => amendEntry(id, { isSaved: !isSaved }))}
      />
      <Half look="secondary" icon="receipt-text-outline" label={t('log.start')} onPress={withEntry(onLog)} />
    </Row>
  );
}
