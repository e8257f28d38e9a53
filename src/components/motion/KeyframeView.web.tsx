import { useCallback, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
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
  const running = useRef<Animation>(undefined);
  const keyframes = useMemo(() => keyframesOf(frames), [frames]);
  const start = useCallback(() => {
    if (reduceMotion.matches) return;
    running.current?.cancel();
    const timing = { duration: durationMs, easing: `cubic-bezier(${EASE_OUT.join()})` };
    running.current = (view.current as HTMLElement | null)?.animate(keyframes, timing);
  }, [keyframes, durationMs]);
  // From a timer, so that the frame which answers a tap is painted first.
  useImperativeHandle(ref, () => ({ play: () => void setTimeout(start) }), [start]);
  useEffect(() => {
    if (playOnMount) start();
  }, [playOnMount, start]);
  return (
    <View ref={view} style={[style, OWN_LAYER, keyframes.at(-1)]}>
      {children}
    </View>
  );
}
