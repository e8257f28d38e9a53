import i18next from 'i18next';
import { createStore } from 'zustand/vanilla';
import { formatIn } from './format';
import * as languages from './languages';

export const LANGUAGES = { ...languages };
export type LanguageCode = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** The language in use. */
export const spoken = createStore<LanguageCode>(() => 'en');

/** The first of these tags, such as `de-AT`, whose language the app has. */
export const firstKnown = (tags: readonly string[]) =>
  tags.map((tag) => LANGUAGE_CODES.find((code) => code === `${tag}`.split('-')[0])).find(Boolean);

let latestRequest = 0;

/** Changes to the first language that the app has, or English. Rejects if it cannot be downloaded. */
export async function speak(preferred: readonly string[]) {
  const request = ++latestRequest;
  const known = firstKnown(preferred);
  const code = known ?? 'en';
  const loaded = await LANGUAGES[code].load?.();
  if (request !== latestRequest) return;
  if (loaded) i18next.addResourceBundle(code, 'translation', loaded.texts);
  formatIn(known);
  await i18next.changeLanguage(code);
  spoken.setState(code, true);
  globalThis.document?.documentElement.setAttribute('lang', code);
}
