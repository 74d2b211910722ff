import { sendFile } from '../../utils/device/sendFile';
import { t } from '../../utils/i18n/translate';
import { localDay } from '../../utils/time/days';
import { account } from './useAccount';
import { useAttempt } from './useAttempt';

async function sendExport() {
  const { value: text, failure } = await account.exportData();
  if (failure) return failure;
  const name = `${t('account.fileName')}-${localDay(new Date())}.json`;
  return sendFile(name, 'application/json', text).then(
    () => undefined,
    () => 'deviceFailed' as const,
  );
}

export type Records = 'keep' | 'remove';

/** What the driver can do with their data and their session, one thing at a time. */
export function useOwnData() {
  const { run, ...attempt } = useAttempt<'export' | 'delete' | 'signOut'>();
  return {
    ...attempt,
    exportData: () => run('export', sendExport),
    deleteEverything: () => run('delete', account.deleteEverything),
    signOut: (records: Records) => run('signOut', () => account.signOut(records)),
    settleDeleted: (records: Records) => run('signOut', () => account.settleDeleted(records)),
  };
}

export type OwnData = ReturnType<typeof useOwnData>;
