import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

export function ThreadButton({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: profileId, unreadCount: count } = profile;
  const title = t('tabs.messages');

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
