import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Banner } from '../Banner';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { Screen } from '../Screen';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** The screen of `profile`'s thread, for a family member or a clinician. */
export function MessageThread({ profile, header, composerLabel }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);

  // The view pads itself by its overlap with the keyboard, so the tab bar, the emergency notice and
  // the bottom inset need no offset. It contains the header so that it starts at the top inset.
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + spacing.sm}
        style={styles.fill}
      >
        {header}
        <NotificationPrompt />
        <View key={profile.id} style={styles.fill}>
          <MessageList ref={listRef} profile={profile} />
          <View style={styles.footer}>
            {profile.status === 'invited' && (
              <Banner tone="neutral" message={t('messages.noMembers')} />
            )}
            {profile.status === 'archived' ? (
              <Banner icon="lock" tone="neutral" message={t('messages.archived')} />
            ) : (
              <Composer
                profileId={profile.id}
                label={composerLabel}
                onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
              />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
