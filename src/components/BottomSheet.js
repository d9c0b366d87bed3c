import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPortal } from './ModalPortal';

// On iOS, Paper wraps the sheet in a content-sized view, so a percentage would clip every sheet.
const MAX_WINDOW_HEIGHT_RATIO = 0.88;

/** A modal sheet for menus and pickers. Text entry belongs on a screen, not in a sheet. */
export function BottomSheet({ isVisible, title, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  return (
    <ModalPortal isVisible={isVisible} title={title}>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={[styles.sheet, { maxHeight }]}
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
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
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
