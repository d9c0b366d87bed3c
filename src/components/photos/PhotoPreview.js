import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE } from '../../constants/theme';
import { IconCircle } from '../IconCircle';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** A thumbnail, sized by `style`, that opens the viewer. `onRemove` adds a remove button. */
export function PhotoPreview({ photoId, style, onRemove }) {
  const { t } = useTranslation();
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-label={t('photos.view')}
        style={styles.fill}
        onPress={() => setIsViewerVisible(true)}
      >
        <PhotoImage photoId={photoId} style={styles.fill} />
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('photos.remove')} style={styles.remove} onPress={onRemove}>
          <IconCircle icon="close" tone="neutral" size={28} />
        </Touchable>
      )}
      <PhotoViewer
        photoId={photoId}
        isVisible={isViewerVisible}
        onDismiss={() => setIsViewerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
  },
});
