export { createMemoryPhotoFiles as createPhotoFiles } from '../memory/photoFiles';
