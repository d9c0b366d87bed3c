import { PLAN_BACKUPS_PREFERENCE } from '../../constants/preferenceNames';
import { createDraftEditor } from './draftEditor';
import { getSaveStatus } from './draftState';

function getBackup(preferences, profileId) {
  return preferences.getPreference(PLAN_BACKUPS_PREFERENCE)?.[profileId];
}

/** After a failed disk write, the editor still has the edits. */
function setBackup(preferences, profileId, backup) {
  const backups = { ...preferences.getPreference(PLAN_BACKUPS_PREFERENCE), [profileId]: backup };
  preferences.setPreference(PLAN_BACKUPS_PREFERENCE, backups).catch(() => {});
}

export function listBackupProfileIds(preferences) {
  return Object.keys(preferences.getPreference(PLAN_BACKUPS_PREFERENCE) ?? {});
}

export function removeDraftBackup(preferences, profileId) {
  if (getBackup(preferences, profileId)) {
    setBackup(preferences, profileId, undefined);
  }
}

/**
 * Calls `createDraftEditor`, from the profile's backup if there is one. The editor's `receiveDraft`
 * then merges a newer server draft into the restored edits.
 */
export function restoreDraftEditor(preferences, editorOptions) {
  const backup = getBackup(preferences, editorOptions.draft.profileId);
  if (!backup) {
    return createDraftEditor(editorOptions);
  }
  const editor = createDraftEditor({ ...editorOptions, draft: backup.savedDraft });
  editor.updateContent(() => backup.content);
  return editor;
}

/**
 * Keeps the unsaved edits of `editor` on disk, where they outlive a killed app, an expired session
 * and a render error. `startBackup()` returns the function that stops the updates.
 */
export function createDraftBackup(preferences, editor) {
  const { profileId } = editor.getState().savedDraft;
  let isDiscarded = false;

  function updateBackup() {
    const state = editor.getState();
    const { savedDraft, content } = state;
    if (isDiscarded || getSaveStatus(state) === 'saved') {
      removeDraftBackup(preferences, profileId);
    } else {
      setBackup(preferences, profileId, { savedDraft, content });
    }
  }

  function discardBackup() {
    isDiscarded = true;
    updateBackup();
  }

  return { startBackup: () => editor.subscribe(updateBackup), discardBackup };
}
