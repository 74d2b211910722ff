import { useState } from 'react';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { ListRow } from '../../components/base/ListRow';
import { canSignIn } from '../../hooks/account/useAccount';
import type { OwnData } from '../../hooks/account/useOwnData';
import { t } from '../../utils/i18n/translate';

export function DeleteRow({ data, email }: { data: OwnData; email?: string }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-outline"
        color="danger"
        title={t('account.delete')}
        disabled={!!data.busy}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          text={
            email
              ? t('account.deleteAccountText', { email })
              : t(canSignIn() ? 'account.deleteDeviceText' : 'account.deleteGuestText')
          }
          cancelLabel={t('action.cancel')}
          confirmLabel={t('account.deleteConfirm')}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            data.deleteEverything();
          }}
        />
      )}
    </>
  );
}
