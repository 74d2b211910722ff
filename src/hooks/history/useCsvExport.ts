import { useState } from 'react';
import type { Book } from '../../types/history';
import { sendCsv } from '../../utils/device/sendCsv';
import { t } from '../../utils/i18n/translate';
import { logsCsv } from '../../utils/spending/logsCsv';
import { localDay } from '../../utils/time/days';

export function useCsvExport() {
  const [hasFailed, setHasFailed] = useState(false);
  const send = (book: Book) =>
    sendCsv(`${t('spending.fileName')}-${localDay(new Date())}.csv`, logsCsv(book)).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  return { send, hasFailed };
}
