import type { App } from '@/application/app';
import { openPhotos, type Photos } from '@/application/photos/photos';
import { photoSource } from '@/services/device/photoSource';
import type { PhotoFiles } from '@/services/types/photoFiles';

export const startPhotos = (app: App, photoFiles: PhotoFiles): Photos =>
  openPhotos(app, photoFiles, photoSource);
