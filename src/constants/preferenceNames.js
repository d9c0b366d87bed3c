export const APP_LOCK_PREFERENCE = 'isAppLockEnabled';
export const HAS_PUSH_TOKEN_PREFERENCE = 'hasPushToken';
export const NOTIFICATION_PROMPT_PREFERENCE = 'isNotificationPromptAnswered';
export const NOTIFICATION_SETTINGS_PREFERENCE = 'notificationSettings';
export const SELECTED_PROFILE_PREFERENCE = 'selectedProfileId';

/** `{ body, photoId }` by profile id. */
export const MESSAGE_DRAFTS_PREFERENCE = 'messageDrafts';

/** The screen that is waiting for the photo picker; see `usePhotoRecovery`. */
export const PHOTO_REQUEST_PREFERENCE = 'photoRequest';

/** The outbox items that were sent without their photo, by record id, until the user is told. */
export const REJECTED_PHOTOS_PREFERENCE = 'rejectedPhotos';

/** The `{ savedDraft, content }` of a plan editor with unsaved edits, by profile id. */
export const PLAN_BACKUPS_PREFERENCE = 'planBackups';
