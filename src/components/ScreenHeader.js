import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * `variant` is `back` or `close` for a pushed screen, and `root` for a tab's screen, which has a
 * larger title and no back button. `children` stay pinned below the title.
 */
export function ScreenHeader({ title, subtitle, variant = 'back', trailing, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {variant === 'back' && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {variant === 'close' && (
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={variant === 'root' ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  titles: { flex: 1 },
});
