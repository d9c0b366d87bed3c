import { t } from 'i18next';

/** Returns `{ date, views }` for each date in `views`, in their order. */
export function groupViewsByDate(views) {
  const dates = [...new Set(views.map((view) => view.date))];
  return dates.map((date) => ({ date, views: views.filter((view) => view.date === date) }));
}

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
