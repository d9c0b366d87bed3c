import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SignInForm } from '../../components/auth/SignInForm';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useSignInLink } from '../../hooks/account/useSignInLink';

/** The distance from the email field to the bottom of the submit button, in password mode. */
const KEYBOARD_OFFSET = 200;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { expiredEmail, signInEmail } = useSession();
  const [hasUnmatchedLink, setHasUnmatchedLink] = useState(false);

  useSignInLink((code) => {
    setHasUnmatchedLink(!signInEmail);
    if (signInEmail) {
      navigation.navigate('VerifyCode', { code });
    }
  });

  return (
    <Screen>
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET}>
        <View style={styles.brand}>
          <Logo size={132} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {t('common.appName')}
          </AppText>
          <AppText color={colors.textMuted} align="center" style={styles.tagline}>
            {t('auth.tagline')}
          </AppText>
        </View>
        {expiredEmail && <Banner icon="lock-clock" message={t('auth.sessionExpired')} />}
        {hasUnmatchedLink && <Banner icon="link-off" message={t('auth.unmatchedLink')} />}
        <SignInForm onCodeSent={() => navigation.navigate('VerifyCode')} />
        {Boolean(signInEmail) && (
          <Button
            isCompact
            variant="text"
            label={t('auth.enterCode')}
            onPress={() => navigation.navigate('VerifyCode')}
          />
        )}
        <IconText icon="lock" style={styles.privacy}>
          {t('auth.privacy')}
        </IconText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: 40, paddingBottom: 20 },
  tagline: { maxWidth: 300, marginTop: spacing.xs },
  privacy: { marginTop: spacing.xs, marginHorizontal: 20 },
});
