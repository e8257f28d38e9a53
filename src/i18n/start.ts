import i18next from 'i18next';
import { firstTexts } from './en/firstTexts';
import type { texts } from './en/texts';
import { formatNumber } from './format';
import './pluralRules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts };
    interpolationFormatTypeMap: { ordinal: number };
  }
}

/** Enough for Home. */
export function startTranslations() {
  void i18next.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: firstTexts } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18next.services.formatter?.add('number', (value: number) => formatNumber(value));
  i18next.services.formatter?.add('ordinal', (nth: number) =>
    i18next.t('common.nth', { count: nth, ordinal: true }),
  );
}
