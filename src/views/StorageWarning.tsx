import { IconButton } from '../components/base/IconButton';
import { Warning } from '../components/base/Warning';
import { dismissStorageNotice, useStorageNotice } from '../hooks/saved/useStorageNotice';
import { t } from '../utils/i18n/translate';

export function StorageWarning() {
  const { notice } = useStorageNotice();
  if (!notice) return null;
  return (
    <Warning
      text={
        notice.kind === 'unreadable'
          ? t('storage.unreadable', { items: notice.items })
          : t(`storage.${notice.kind}`)
      }
      action={
        <IconButton icon="close" color="warning" label={t('action.dismiss')} onPress={dismissStorageNotice} />
      }
    />
  );
}
