import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Two or more evenly spaced values of each, and as many of X as of Y. `rotate` is in degrees. */
export type Frames = Partial<
  Record<'opacity' | 'scale' | 'translateX' | 'translateY' | 'rotate', number[]>
>;

export interface KeyframeHandle {
  play(): void;
}

export interface KeyframeViewProps {
  /** The view rests at the last frame. */
  frames: Frames;
  durationMs: number;
  playOnMount?: boolean;
  ref?: Ref<KeyframeHandle>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
