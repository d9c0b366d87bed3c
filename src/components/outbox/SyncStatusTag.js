import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tag } from '../Tag';

/** Marks a row that is still in the outbox. A synced row has no `syncStatus` and no tag. */
export function SyncStatusTag({ syncStatus }) {
  const { t } = useTranslation();

  if (syncStatus === 'pending') {
    return <Tag icon="cloud-off" tone="warning" label={t('outbox.pending')} style={styles.tag} />;
  }
  if (syncStatus === 'rejected') {
    return (
      <Tag icon="error-outline" tone="accent" label={t('outbox.rejected')} style={styles.tag} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
