import type { DevicePhotoFiles, PhotoFiles } from '../types/photoFiles';

export const withSmallVersions = (photos: PhotoFiles, small: PhotoFiles): DevicePhotoFiles => ({
  ...photos,
  small,
  // The small one goes first, since only a photo that is still listed gets another try.
  remove: (name) => small.remove(name).then(() => photos.remove(name)),
});
