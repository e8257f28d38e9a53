import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, light } from './colors';

export const ColorsContext = createContext(light);

export const useColors = () => useContext(ColorsContext);

/** Makes a hook for a style sheet that is built once for light and once for dark. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
