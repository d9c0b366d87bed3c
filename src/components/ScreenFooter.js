import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmergencyNotice } from './EmergencyNotice';
import { Tag } from './Tag';

export function ScreenFooter({ actions, onHeightChange }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const hasActions = Boolean(actions);

  return (
    <KeyboardStickyView
      enabled={hasActions}
      offset={{ opened: bottomInset }}
      style={{ paddingBottom: bottomInset }}
    >
      <View
        style={[styles.footer, hasActions && isKeyboardVisible && styles.overContent]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {!isOnline && (
          <Tag icon="cloud-off" tone="neutral" label={t('common.offline')} style={styles.offline} />
        )}
        {hasActions && <View style={styles.actions}>{actions}</View>}
        <EmergencyNotice />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.sm },
  overContent: { backgroundColor: colors.background },
  offline: { alignSelf: 'center', backgroundColor: colors.surfaceTranslucent },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
