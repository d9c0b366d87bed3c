/** `{ body, photoId }` by profile id. */
export const MESSAGE_DRAFTS_PREFERENCE = 'messageDrafts';

/** The screen that is waiting for the photo picker; see `usePhotoRecovery`. */
export const PHOTO_REQUEST_PREFERENCE = 'photoRequest';

/** The outbox items that were sent without their photo, by record id, until the user is told. */
export const REJECTED_PHOTOS_PREFERENCE = 'rejectedPhotos';

/** The `{ savedDraft, content }` of a plan editor with unsaved edits, by profile id. */
export const PLAN_BACKUPS_PREFERENCE = 'planBackups';
