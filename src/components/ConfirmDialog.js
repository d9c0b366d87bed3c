import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '../constants/theme';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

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
  useKeyboardDismissal(isVisible);

  return (
    <Portal>
      <Dialog
        visible={isVisible}
        dismissable={!isLoading}
        style={styles.dialog}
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
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.card, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
