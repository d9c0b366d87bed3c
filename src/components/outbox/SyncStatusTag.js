import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Tag } from '../Tag';

const PENDING_DELAY_MS = 2000;

/** Online, a write is normally acknowledged within the delay, so the tag never shifts the rows. */
function PendingTag() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(!isOnline);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return <Tag icon="cloud-off" label={t('outbox.pending')} tone="warning" style={styles.tag} />;
}

/** A ListRow's footnote while its record is in the outbox. A synced one has no `syncStatus`. */
export function SyncStatusTag({ syncStatus }) {
  const { t } = useTranslation();

  if (syncStatus === 'pending') {
    return <PendingTag />;
  }
  if (syncStatus === 'rejected') {
    return (
      <Tag icon="error-outline" tone="accent" label={t('outbox.rejected')} style={styles.tag} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  tag: { marginTop: spacing.xs },
});
