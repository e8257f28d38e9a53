import type { App } from '@/application/app';
import type { Photos } from '@/application/photos/photos';
import type { PhotoFiles } from '@/services/types/photoFiles';

export const startPhotos = (_app: App, _photoFiles: PhotoFiles): Photos => ({});
