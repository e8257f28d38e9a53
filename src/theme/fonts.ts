import { loadAsync } from 'expo-font';
import { FONT_FILES, type FontName } from './fontFiles';

/** If a font fails to load, the system's takes its place. */
export const loadFonts = () => loadAsync(FONT_FILES).catch(() => {});

export const fontStack = (name: FontName): string => name;

/** A phone scales text by itself. */
export const BROWSER_TEXT_SCALE: number = 1;
