import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type Resolve = (styles: unknown[]) => [className: string, inline?: CSSProperties];

/** A style sheet in CSS's terms. A name that ends in `$raw` makes one class, which all others override. */
export const cssSheet = <Name extends string>(rules: Record<Name, CSSProperties>) =>
  StyleSheet.create(rules as Record<string, object>) as Record<Name, object>;

/** React Native styles as a DOM element's props. Only a browser's StyleSheet can be called. */
export function domStyle(styles: unknown[]) {
  const [className, style] = (StyleSheet as unknown as Resolve)(styles);
  return { className, style };
}
