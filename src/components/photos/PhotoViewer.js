import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { EmergencyNotice } from '../EmergencyNotice';
import { IconButton } from '../IconButton';
import { ModalPortal } from '../ModalPortal';
import { PhotoImage } from './PhotoImage';
import { ZoomView } from './ZoomView';

export function PhotoViewer({ photoId, isVisible, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalPortal isVisible={isVisible} title={t('photos.photo')}>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={t('photos.photo')} style={styles.fill}>
          <StatusBar style="light" />
          <ZoomView>
            <PhotoImage photoId={photoId} size="full" style={styles.fill} />
          </ZoomView>
          <EmergencyNotice
            color={colors.textInverse}
            style={[styles.notice, { marginBottom: insets.bottom }]}
          />
          <IconButton
            icon="close"
            label={t('common.close')}
            style={[styles.close, { top: insets.top + spacing.xs }]}
            onPress={onDismiss}
          />
        </View>
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's inner surface layer fills a `height`, but collapses to zero under `flex`.
  surface: { height: '100%', backgroundColor: colors.text },
  fill: { flex: 1, backgroundColor: colors.text },
  notice: { padding: spacing.sm },
  close: { position: 'absolute', left: spacing.lg },
});
