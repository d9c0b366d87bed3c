import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NOTIFICATION_PROMPT_PREFERENCE } from '../../constants/preferenceNames';
import { colors, radii, spacing } from '../../constants/theme';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { usePreference } from '../../hooks/usePreference';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { IconText } from '../IconText';

/** Offers message notifications in a thread, until the user answers once. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { permission, updateSetting } = useNotificationSettings();
  const [isAnswered, setIsAnswered] = usePreference(NOTIFICATION_PROMPT_PREFERENCE);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function dismissPrompt() {
    // After a failed disk write, the prompt returns on the next launch.
    setIsAnswered(true).catch(() => {});
  }

  function acceptPrompt() {
    dismissPrompt();
    updateSetting('messages', { isEnabled: true });
  }

  if (permission !== 'undetermined' || isAnswered || isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <IconText
        icon="notifications"
        variant="secondaryBold"
        color={colors.text}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {t('notifications.prompt.message')}
      </IconText>
      <Button
        isCompact
        variant="text"
        label={t('notifications.prompt.accept')}
        maxFontSizeMultiplier={1.4}
        onPress={acceptPrompt}
      />
      <IconButton
        variant="plain"
        icon="close"
        label={t('notifications.prompt.dismiss')}
        onPress={dismissPrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTranslucent,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
