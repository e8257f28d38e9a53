import i18next from 'i18next';
import { en } from './en';
import { startTranslations } from './start';

/** Adds every screen's text to Home's. */
export function loadTranslations() {
  if (!i18next.isInitialized) startTranslations();
  i18next.addResourceBundle('en', 'translation', en);
}
