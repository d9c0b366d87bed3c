import { createPhotoPicker } from '../../src/services/photos/photoPicker';

/** The picker opens a file dialog. Blocking the site's camera permission gives the denied state. */
export const browserPhotoPicker = {
  ...createPhotoPicker(),

  async isPermissionDenied() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    return permission.state === 'denied';
  },

  openSettings: () => window.alert("Allow the camera in this site's browser settings."),
};
