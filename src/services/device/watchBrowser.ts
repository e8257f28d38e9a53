import type { BrowserWatch } from '../types/browser';

export const watchBrowser = (): BrowserWatch => null;
