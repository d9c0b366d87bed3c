import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { SignOutDialog } from '../components/settings/SignOutDialog';
import { colors, spacing } from '../constants/theme';
import { useAppLock } from '../context/AppLockContext';
import { useSignOut } from '../hooks/account/useSignOut';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal';

/** Makes Android's back button leave the app instead of closing a covered screen or dialog. */
function useBackButtonExit() {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const { unlockApp } = useAppLock();
  const { requestSignOut, dialogProps } = useSignOut();
  const isAppActive = useIsAppActive();
  const hasPrompted = useRef(false);
  useKeyboardDismissal(true);
  useBackButtonExit();

  // Prompts only once, because closing the prompt makes the app active again.
  useEffect(() => {
    if (isAppActive && !hasPrompted.current) {
      hasPrompted.current = true;
      unlockApp();
    }
  }, [isAppActive, unlockApp]);

  return (
    <Screen
      actions={
        <>
          <Button icon="lock-open" label={t('settings.appLock.unlock')} onPress={unlockApp} />
          <Button
            isCompact
            variant="text"
            label={t('settings.signOut.action')}
            onPress={requestSignOut}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={132} />
        <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
          {t('settings.appLock.lockedTitle')}
        </AppText>
        <AppText color={colors.textMuted} align="center">
          {t('settings.appLock.lockedMessage')}
        </AppText>
      </ScrollView>
      <SignOutDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 40,
  },
});
