export type { ColorName, Colors } from './colors';
export * from './metrics';
export * from './motion';
export * from './type';
export { inkOf, themed, useColors } from './useColors';
