import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';

import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { ModalPortal } from './ModalPortal';

// On iOS, Paper wraps the dialog in a content-sized view, so a percentage would clip its buttons.
const MAX_WINDOW_HEIGHT_RATIO = 0.85;

export function ConfirmDialog({
  isVisible,
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  return (
    <ModalPortal isVisible={isVisible} title={title}>
      <Dialog
        visible={isVisible}
        dismissable={!isLoading}
        style={[styles.dialog, { maxHeight }]}
        onDismiss={onCancel}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color={colors.textMuted}>{message}</AppText>
          <ErrorBanner message={errorMessage} />
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              variant="text"
              label={cancelLabel ?? t('common.cancel')}
              isDisabled={isLoading}
              onPress={() => onCancel()}
            />
          </View>
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.card, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
