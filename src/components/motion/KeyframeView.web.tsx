import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { EASE_OUT } from '@/theme';
import type { Frames, KeyframeViewProps } from './types';

const reduceMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** Kept on a layer of its own, so that starting and ending repaint nothing. */
const OWN_LAYER: object = { willChange: 'translate, rotate, scale, opacity' };

function keyframesOf({ opacity, scale, rotate, translateX, translateY }: Frames) {
  return {
    opacity: opacity ?? [],
    scale: scale?.map(String) ?? [],
    rotate: rotate?.map((degrees) => `${degrees}deg`) ?? [],
    translate: (translateX ?? translateY ?? []).map(
      (_, index) => `${translateX?.[index] ?? 0}px ${translateY?.[index] ?? 0}px`,
    ),
  };
}

function play(view: View | null, keyframes: PropertyIndexedKeyframes, duration: number) {
  if (reduceMotion.matches) return;
  const easing = `cubic-bezier(${EASE_OUT.join()})`;
  (view as HTMLElement | null)?.animate(keyframes, { duration, easing });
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
  useImperativeHandle(ref, () => ({ play: () => play(view.current, keyframes, durationMs) }));
  useEffect(() => {
    if (playOnMount) play(view.current, keyframes, durationMs);
  }, [playOnMount, keyframes, durationMs]);
  const atRest = Object.entries(keyframes).map(([name, values]) => [name, values.at(-1)]);
  return (
    <View ref={view} style={[style, OWN_LAYER, Object.fromEntries(atRest)]}>
      {children}
    </View>
  );
}
