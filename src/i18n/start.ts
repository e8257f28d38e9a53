import i18next from 'i18next';
import type { en } from './en';
import { firstTexts } from './en/firstTexts';
import { ordinalEnding } from './en/ordinal';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { ordinal: number };
  }
}

/** Enough for Home. */
export function startTranslations() {
  void i18next.init({
    lng: 'en',
    resources: { en: { translation: firstTexts } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18next.services.formatter?.add('number', (value: number) => formatNumber(value));
  i18next.services.formatter?.add(
    'ordinal',
    (nth: number) => formatNumber(nth) + ordinalEnding(nth),
  );
}
