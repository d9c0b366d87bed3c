import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useMessageThreads } from '../../hooks/messages/useMessageThreads';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Chip } from '../Chip';
import { CountBadge } from '../CountBadge';

/** One chip for each of the family's profiles, with its thread's unread count. */
export function ThreadSwitcher() {
  const { t } = useTranslation();
  const { profile, profiles, selectProfile } = useActiveProfile();
  const { query, threads } = useMessageThreads();
  useRefetchOnFocus(query);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('today.switchProfile')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {profiles.map(({ id, displayName }) => {
        const count = threads.find(({ profileId }) => profileId === id)?.unreadCount;
        return (
          <View key={id}>
            <Chip
              role="radio"
              label={displayName}
              aria-label={
                count ? t('tabs.labelWithUnread', { title: displayName, count }) : displayName
              }
              isSelected={id === profile.id}
              onPress={() => selectProfile(id)}
            />
            <CountBadge count={count} style={styles.badge} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
