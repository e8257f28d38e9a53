// On a phone, Home's frame stands in the navigator as any screen does.
export { HomeFrame as PlacedFrame } from './HomeFrame';
