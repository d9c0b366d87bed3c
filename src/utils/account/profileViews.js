import { t } from 'i18next';

/** Names the viewer for the user `currentUserId`. A deleted account has no `viewerId`. */
export function getViewerName({ viewerId, viewerName, viewerRole }, currentUserId) {
  if (viewerId === currentUserId) {
    return t('settings.views.currentUser');
  }
  if (viewerId === null) {
    return t(`settings.views.deletedUser.${viewerRole}`);
  }
  return viewerName ?? t(`settings.unnamedUser.${viewerRole}`);
}
