import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { PHOTO_SOURCES } from '../../constants/photos';
import {
  MIN_TOUCH_TARGET_SIZE,
  colors,
  fontFamilies,
  radii,
  shadows,
  spacing,
  typography,
} from '../../constants/theme';
import { useMessageDraft } from '../../hooks/messages/useMessageDraft';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { createTextSchema } from '../../utils/validation';
import { ActionSheet } from '../ActionSheet';
import { ErrorBanner } from '../ErrorBanner';
import { IconButton } from '../IconButton';
import { PhotoPermissionNote } from '../photos/PhotoPermissionNote';
import { PhotoPreview } from '../photos/PhotoPreview';

/** The window width, at a font scale of 1, from which `label` fits the field on one line. */
const MIN_LABEL_WINDOW_WIDTH = 360;

const bodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

export function Composer({ profileId, label, onSend }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { draft, setBody, setPhotoId, sendDraft } = useMessageDraft(profileId);
  const picker = usePhotoPicker({ getPhotoRequest: () => ({ profileId }), onPick: setPhotoId });
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [storageErrorMessage, setStorageErrorMessage] = useState();

  const bodyErrorMessage = bodySchema.safeParse(draft.body).error?.issues[0].message;
  const isPickingPhoto = picker.pendingSource !== null;
  const hasContent = draft.body.trim() !== '' || draft.photoId !== null;
  const canSend = hasContent && !bodyErrorMessage && !isPickingPhoto;

  function handleSend() {
    setStorageErrorMessage(undefined);
    sendDraft().then(onSend, () => setStorageErrorMessage(t('outbox.storageError')));
  }

  return (
    <>
      <ErrorBanner message={bodyErrorMessage ?? storageErrorMessage ?? picker.errorMessage} />
      {picker.isPermissionDenied && !isKeyboardVisible && <PhotoPermissionNote />}
      <View style={styles.row}>
        {!picker.isPermissionDenied && (
          <IconButton
            icon="add-photo-alternate"
            label={t('photos.add')}
            isDisabled={isPickingPhoto || draft.photoId !== null}
            onPress={() => setIsSourceSheetVisible(true)}
          />
        )}
        <View style={styles.field}>
          {draft.photoId && (
            <PhotoPreview
              photoId={draft.photoId}
              style={styles.photo}
              onRemove={() => setPhotoId(null)}
            />
          )}
          {isPickingPhoto && !draft.photoId && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.textMuted}
              style={styles.photo}
            />
          )}
          <TextInput
            multiline
            aria-label={label}
            placeholder={
              width / fontScale < MIN_LABEL_WINDOW_WIDTH ? t('messages.composer.short') : label
            }
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={1.6}
            value={draft.body}
            style={styles.input}
            onChangeText={setBody}
          />
        </View>
        <IconButton
          variant="primary"
          icon="send"
          label={t('messages.send')}
          isDisabled={!canSend}
          onPress={handleSend}
        />
      </View>
      <ActionSheet
        isVisible={isSourceSheetVisible}
        title={t('photos.add')}
        actions={PHOTO_SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(`photos.sources.${source}`),
          onPress: () => picker.pickPhoto(source),
        }))}
        onDismiss={() => setIsSourceSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  photo: {
    width: 120,
    height: 88,
    marginTop: 10,
    marginLeft: 10,
    borderRadius: radii.field,
    backgroundColor: colors.neutralContainer,
  },
  input: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    maxHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
});
