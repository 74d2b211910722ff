import { t } from '../../utils/i18n/translate';
import { ConfirmDialog } from '../base/ConfirmDialog';

interface Props {
  subject: 'options' | 'vehicle' | 'log';
  isAsking: boolean;
  stay(): void;
  leave(): void;
}

export const DiscardDialog = ({ subject, isAsking, stay, leave }: Props) =>
  isAsking && (
    <ConfirmDialog
      title={t(`${subject}.discardTitle`)}
      text={t(`${subject}.discardText`)}
      confirmLabel={t('action.discard')}
      cancelLabel={t('action.keepEditing')}
      onConfirm={leave}
      onCancel={stay}
    />
  );
