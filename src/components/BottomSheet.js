import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A modal sheet for menus and pickers. Text entry belongs on a screen, not in a sheet. */
export function BottomSheet({ isVisible, title, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useKeyboardDismissal(isVisible);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.sheet}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
