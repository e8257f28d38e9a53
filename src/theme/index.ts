export type { ColorName, Colors } from './colors';
export {
  COLUMN,
  gutterFor,
  OUT_OF_VIEW,
  radius,
  SELF_CONTAINED,
  space,
  MIN_TOUCH_SIZE,
} from './metrics';
export { EASE_OUT, motionMs, PRESSED_SCALE } from './motion';
export { cappedAt, type, type TypeName, useTextScale } from './type';
export { themed, useColors } from './useColors';
