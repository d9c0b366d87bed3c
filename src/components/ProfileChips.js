import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useActiveProfile } from '../context/ActiveProfileContext';
import { Chip } from './Chip';
import { ChipRadioGroup } from './ChipRadioGroup';
import { CountBadge } from './CountBadge';

/** Selects the active profile. With `threads`, each chip has its thread's unread count. */
export function ProfileChips({ threads = [] }) {
  const { t } = useTranslation();
  const { profile, profiles, selectProfile } = useActiveProfile();

  return (
    <ChipRadioGroup label={t('today.switchProfile')}>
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
    </ChipRadioGroup>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
