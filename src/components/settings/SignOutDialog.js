import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog';

/** Takes the `dialogProps` of `useSignOut`. The outbox can become empty while it is open. */
export function SignOutDialog({ unsentCount, ...dialogProps }) {
  const { t } = useTranslation();
  const hasUnsentItems = unsentCount > 0;
  const outboxState = hasUnsentItems ? 'unsent' : 'sent';

  return (
    <ConfirmDialog
      isDestructive={hasUnsentItems}
      title={t('settings.signOut.title')}
      message={t(`settings.signOut.${outboxState}.message`, { count: unsentCount })}
      confirmLabel={t(`settings.signOut.${outboxState}.confirm`)}
      cancelLabel={t('settings.signOut.cancel')}
      {...dialogProps}
    />
  );
}
