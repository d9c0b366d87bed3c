import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getRemotePhotoSource } from '../../api/photos';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOptionalStore } from '../../hooks/useOptionalStore';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The local file until the photo leaves the outbox, and then the server's copy. */
function usePhotoSource(photoId, size) {
  const { apiUrl } = useServices();
  // A portal's content renders once more after the session has ended.
  const { token, outbox, localPhotos } = useUserScope() ?? {};
  const localUri = useOptionalStore(outbox, () => localPhotos.findUri(photoId));

  return useMemo(
    () => (localUri ? { uri: localUri } : getRemotePhotoSource({ apiUrl, token, photoId, size })),
    [localUri, apiUrl, token, photoId, size],
  );
}

/** A 'thumbnail' fills `style`, and a 'full' photo fits inside it. Neither is cached on disk. */
export function PhotoImage({ photoId, size = 'thumbnail', style }) {
  const { t } = useTranslation();
  const source = usePhotoSource(photoId, size);
  const isOnline = useIsOnline();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  const isFull = size === 'full';
  const color = isFull ? colors.textInverse : colors.textMuted;

  // A new source or a change of connectivity starts another attempt.
  if (failure && (failure.source !== source || failure.isOnline !== isOnline)) {
    setFailure(null);
  }

  return (
    <View style={[styles.frame, !isFull && styles.thumbnail, style]}>
      {failure ? (
        <>
          <Icon name="image-not-supported" color={color} />
          {isFull && (
            <AppText color={color} align="center" style={styles.error}>
              {t('photos.loadError')}
            </AppText>
          )}
        </>
      ) : (
        <>
          {!hasLoaded && <ActivityIndicator aria-hidden color={color} />}
          <Image
            source={source}
            cachePolicy="memory"
            contentFit={isFull ? 'contain' : 'cover'}
            accessibilityLabel={t('photos.photo')}
            style={StyleSheet.absoluteFill}
            onLoad={() => setHasLoaded(true)}
            onError={() => setFailure({ source, isOnline })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { backgroundColor: colors.neutralContainer },
  error: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
