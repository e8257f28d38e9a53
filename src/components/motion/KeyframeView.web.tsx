import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { EASE_OUT } from '@/theme';
import type { Frames, KeyframeViewProps } from './types';

const reduceMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** Kept on a layer of its own, so that starting and ending repaint nothing. */
const OWN_LAYER: object = { willChange: 'transform, opacity' };

const UNITS = { translateX: 'px', translateY: 'px', rotate: 'deg', scale: '' } as const;

/** The value a share of the way through evenly spaced values. */
function valueAt(values: number[], share: number) {
  const position = share * (values.length - 1);
  const [from = 0, to = from] = values.slice(Math.floor(position));
  return from + (to - from) * (position % 1);
}

function keyframesOf(frames: Frames) {
  const count = Math.max(...Object.values(frames).map((values) => values.length));
  return Array.from({ length: count }, (_, index) => {
    const share = index / (count - 1);
    const moves = Object.entries(UNITS).flatMap(([name, unit]) => {
      const values = frames[name as keyof Frames];
      return values ? `${name}(${valueAt(values, share)}${unit})` : [];
    });
    return {
      opacity: frames.opacity ? valueAt(frames.opacity, share) : 1,
      transform: moves.join(' ') || 'none',
    };
  });
}

const running = new WeakMap<View, Animation>();

function play(view: View | null, keyframes: Keyframe[], duration: number) {
  if (!view || reduceMotion.matches) return;
  running.get(view)?.cancel();
  const timing = { duration, easing: `cubic-bezier(${EASE_OUT.join()})` };
  running.set(view, (view as unknown as HTMLElement).animate(keyframes, timing));
}

/** The browser's compositor runs this; React Native's Animated would render on every frame. */
export function KeyframeView({
  frames,
  durationMs,
  playOnMount,
  ref,
  style,
  children,
}: KeyframeViewProps) {
  const view = useRef<View>(null);
  const keyframes = keyframesOf(frames);
  // From a timer, so that the frame which answers a tap is painted first.
  useImperativeHandle(ref, () => ({
    play: () => void setTimeout(() => play(view.current, keyframes, durationMs)),
  }));
  useEffect(() => {
    if (playOnMount) play(view.current, keyframes, durationMs);
  }, [playOnMount, keyframes, durationMs]);
  return (
    <View ref={view} style={[style, OWN_LAYER, keyframes.at(-1)]}>
      {children}
    </View>
  );
}
