import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/useProfiles';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

export function ThreadButton({ profileId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, refetch } = useProfile(profileId);
  const count = profile?.unreadCount;
  const title = t('tabs.messages');

  function handleMessageEvent(event) {
    if (event.profileId === profileId) {
      refetch();
    }
  }

  useSocketEvent('message:new', handleMessageEvent);
  useSocketEvent('message:read', handleMessageEvent);

  return (
    <View>
      <IconButton
        icon="chat-bubble"
        label={count > 0 ? t('tabs.labelWithUnread', { title, count }) : title}
        onPress={() => navigation.navigate('Thread', { profileId })}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
