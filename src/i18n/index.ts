import i18next from 'i18next';
import { texts } from './en/texts';
import { startTranslations } from './start';

/** Adds every screen's English to Home's. */
export function loadTranslations() {
  if (!i18next.isInitialized) startTranslations();
  i18next.addResourceBundle('en', 'translation', texts);
}
