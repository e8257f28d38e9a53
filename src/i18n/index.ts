import i18next from 'i18next';
import { en } from './en';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function loadTranslations() {
  void i18next.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18next.services.formatter?.add('number', (value: number) => formatNumber(value));
}
