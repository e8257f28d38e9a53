import { firstKnown, type LanguageCode, speak, spoken } from '@/i18n/spoken';
import type { Device } from '@/services/types/device';
import type { App } from './app';
import { readStashed } from './stashed';

/** The choice is in the stash, since it is needed before the database has opened. */
const KEY = 'language';

/** Null follows the device. */
export const chosenLanguage = ({ stash }: Device) => firstKnown(readStashed(stash, KEY)) ?? null;

const preferred = (choice: LanguageCode | null, { region }: Device) =>
  choice ? [choice] : region.languages();

/** If the language cannot be downloaded, the words stay as they are. */
export const speakAsSet = (device: Device) =>
  speak(preferred(chosenLanguage(device), device)).catch(() => {});

/** Resolves to false, with nothing changed, if the language cannot be downloaded. */
export async function chooseLanguage(app: App, choice: LanguageCode | null) {
  const before = app.stash.get(KEY);
  const chosen = choice && JSON.stringify([choice]);
  app.stash.set(KEY, chosen);
  try {
    await speak(preferred(choice, app));
    return true;
  } catch {
    // The user may have chosen again while the download hung.
    if (app.stash.get(KEY) === chosen) app.stash.set(KEY, before);
    return false;
  }
}

/** Starter categories change their names with the language. Steps and reminders follow that read. */
export function followLanguage(app: App) {
  app.lifecycle.on('resumed', () => void speakAsSet(app));
  return spoken.subscribe(() => void app.readAgain('category'));
}
