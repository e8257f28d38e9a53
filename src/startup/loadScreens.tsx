// A phone has one bundle, whose modules run when they are first used.
export { createScreens, Overlays, rescueBackup } from './screens';
