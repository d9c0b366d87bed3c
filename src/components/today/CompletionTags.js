import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { SyncStatusTag } from '../outbox/SyncStatusTag';
import { Tag } from '../Tag';

/** Says that another member recorded `completion`, or that it is still in the outbox. */
export function CompletionTags({ completion }) {
  const { t } = useTranslation();
  const { user } = useSession();

  if (completion && completion.createdBy !== user.id) {
    return (
      <Tag
        tone="neutral"
        label={t('today.recordedBy', { name: getAuthorLabel(completion) })}
        style={styles.tag}
      />
    );
  }
  return <SyncStatusTag syncStatus={completion?.syncStatus} />;
}

const styles = StyleSheet.create({
  tag: { marginTop: spacing.xs },
});
