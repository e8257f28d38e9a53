import i18next from 'i18next';
import { en } from './en';
import { ordinalEnding } from './en/ordinal';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { ordinal: number };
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
  i18next.services.formatter?.add(
    'ordinal',
    (nth: number) => formatNumber(nth) + ordinalEnding(nth),
  );
}
