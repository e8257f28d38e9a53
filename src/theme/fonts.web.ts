import { Asset } from 'expo-asset';
import { FONT_FILES, type FontName } from './fontFiles';

/** Does not wait: text shows in the system font until its own has arrived. */
export async function loadFonts() {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    const display = name === 'Ionicons' ? 'block' : 'swap';
    const face = new FontFace(name, `url("${Asset.fromModule(file).uri}")`, { display });
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}

export const fontStack = (name: FontName) => `${name}, system-ui, sans-serif`;

/** Follows the browser's font size setting, as a phone follows the system's. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
