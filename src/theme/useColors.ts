import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, light } from './colors';

export const ColorsContext = createContext(light);

export const useColors = () => useContext(ColorsContext);

/** Builds something once for light and once for dark. */
export function oncePerScheme<T>(build: (colors: Colors) => T) {
  const built = new Map<Colors, T>();
  return (colors: Colors) => {
    if (!built.has(colors)) built.set(colors, build(colors));
    return built.get(colors) as T;
  };
}

/** Makes a hook for a style sheet that depends on the colours. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const sheetFor = oncePerScheme((colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}

const inks = new Map<string, { color: string }>();

/** A colour as a text style, made once, so that a line of text makes no style of its own. */
export function inkOf(color: string) {
  if (!inks.has(color)) inks.set(color, StyleSheet.create({ ink: { color } }).ink);
  return inks.get(color);
}
