import { useRef } from 'react';

import { MESSAGE_DRAFTS_PREFERENCE } from '../../constants/preferenceNames';
import { useSession, useUserScope } from '../../context/SessionContext';
import { useRecordActions } from '../outbox/useRecordActions';
import { useOptionalStore } from '../useOptionalStore';

const EMPTY_DRAFT = { body: '', photoId: null };

function getMessageDraft(preferences, profileId) {
  return preferences.getPreference(MESSAGE_DRAFTS_PREFERENCE)?.[profileId] ?? EMPTY_DRAFT;
}

/** After a failed disk write, the draft still holds until the next launch. */
export function updateMessageDraft(preferences, profileId, changes) {
  const drafts = {
    ...preferences.getPreference(MESSAGE_DRAFTS_PREFERENCE),
    [profileId]: { ...getMessageDraft(preferences, profileId), ...changes },
  };
  preferences.setPreference(MESSAGE_DRAFTS_PREFERENCE, drafts).catch(() => {});
}

/**
 * The stored `{ body, photoId }` of one thread's composer. `sendDraft` works offline; when its disk
 * write fails, it rejects and keeps the draft.
 */
export function useMessageDraft(profileId) {
  const { user } = useSession();
  const { preferences, localPhotos } = useUserScope();
  const { saveRecord } = useRecordActions('message');
  const draft = useOptionalStore(preferences, () => getMessageDraft(preferences, profileId));
  const isSending = useRef(false);

  function setBody(body) {
    updateMessageDraft(preferences, profileId, { body });
  }

  function setPhotoId(photoId) {
    localPhotos.releasePhoto(getMessageDraft(preferences, profileId).photoId);
    updateMessageDraft(preferences, profileId, { photoId });
  }

  async function sendDraft() {
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    const { body, photoId } = draft;
    try {
      const sender = { senderId: user.id, senderRole: user.role };
      await saveRecord({ profileId, body: body.trim(), photoId, ...sender });
      // Text typed during the disk write starts the next message.
      const remainingBody = getMessageDraft(preferences, profileId).body.replace(body, '');
      updateMessageDraft(preferences, profileId, { body: remainingBody, photoId: null });
    } finally {
      isSending.current = false;
    }
  }

  return { draft, setBody, setPhotoId, sendDraft };
}
