import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { SyncStatusTag } from '../outbox/SyncStatusTag';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';

/** Says that another member recorded `completion`, or that it is still in the outbox. */
export function CompletionTags({ completion }) {
  const { t } = useTranslation();
  const { user } = useSession();
  // A prompt acknowledgement would otherwise show the tag for an instant and shift the rows below.
  const syncStatus = useDebouncedValue(completion?.syncStatus);

  if (completion && completion.createdBy !== user.id) {
    return (
      <Tag
        tone="neutral"
        label={t('today.recordedBy', { name: getAuthorLabel(completion) })}
        style={styles.tags}
      />
    );
  }
  if (syncStatus) {
    return (
      <WrapRow style={styles.tags}>
        <SyncStatusTag syncStatus={syncStatus} />
      </WrapRow>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xs },
});
