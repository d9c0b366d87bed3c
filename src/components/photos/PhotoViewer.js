import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { useKeyboardDismissal } from '../../hooks/useKeyboardDismissal';
import { IconButton } from '../IconButton';
import { PhotoImage } from './PhotoImage';
import { ZoomView } from './ZoomView';

export function PhotoViewer({ photoId, isVisible, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useKeyboardDismissal(isVisible);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.fill}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={t('photos.photo')} style={styles.fill}>
          <StatusBar style="light" />
          <ZoomView>
            <PhotoImage photoId={photoId} size="full" style={styles.fill} />
          </ZoomView>
          <IconButton
            icon="close"
            label={t('common.close')}
            style={[styles.close, { top: insets.top + spacing.xs }]}
            onPress={onDismiss}
          />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1, backgroundColor: colors.text },
  close: { position: 'absolute', left: spacing.lg },
});
