export type { ColorName, Colors } from './colors';
export * from './metrics';
export * from './motion';
export * from './type';
export { themed, useColors, useInks } from './useColors';
