import { useEffect } from 'react';
import { Stack } from '../../components/base/layout';
import { UndoBar } from '../../components/history/UndoBar';
import { forgetDeletion, undoDeletion, useDeletion } from '../../hooks/history/useDeletion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../utils/i18n/translate';

/** Offers to undo, until its screen is left. */
export function LastDeletion({ of }: { of: 'trip' | 'log' }) {
  const deletion = useDeletion(deletions => deletions[of]);
  useEffect(() => () => forgetDeletion(of), [of]);
  const text =
    deletion &&
    (deletion.logCount
      ? t('history.deleted.withLogs', { count: deletion.logCount })
      : t(`history.deleted.${of}`));
  useAnnouncement(text);
  return (
    text && (
      <Stack $padX="lg" $padY="sm">
        <UndoBar text={text} onUndo={() => undoDeletion(of)} />
      </Stack>
    )
  );
}
