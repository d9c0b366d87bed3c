export const PHOTO_SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
];
