import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { InfoCard } from '../../components/settings/InfoCard';
import { spacing } from '../../constants/theme';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={88} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="secondary">
            {t('settings.about.version', { version: Constants.expoConfig.version })}
          </AppText>
        </View>
        <InfoCard
          icon="eco"
          tone="success"
          title={t('settings.about.purpose.title')}
          text={t('settings.about.purpose.text')}
        />
        <InfoCard
          icon="info"
          title={t('settings.about.disclaimer.title')}
          text={t('settings.about.disclaimer.text')}
        />
        <InfoCard
          icon="call"
          tone="accent"
          title={t('settings.about.emergencies.title')}
          text={t('settings.about.emergencies.text')}
        />
        <Button
          isCompact
          variant="text"
          icon="privacy-tip"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingBottom: spacing.xs },
});
