import { useEffect, useImperativeHandle, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { EASE_OUT } from '@/theme';
import type { Frames, KeyframeViewProps } from './types';

let reduceMotion = false;
const follow = (enabled: boolean) => (reduceMotion = enabled);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

function animatedStyle(progress: Animated.Value, { opacity, ...moves }: Frames) {
  const along = <T extends number[] | string[]>(outputRange: T) =>
    progress.interpolate({
      inputRange: outputRange.map((_, index) => index / (outputRange.length - 1)),
      outputRange,
    });
  const { translateX, translateY, rotate, scale } = moves;
  return {
    opacity: opacity && along(opacity),
    transform: [
      translateX && { translateX: along(translateX) },
      translateY && { translateY: along(translateY) },
      rotate && { rotate: along(rotate.map((degrees) => `${degrees}deg`)) },
      scale && { scale: along(scale) },
    ].filter((move) => move !== undefined),
  };
}

function play(progress: Animated.Value, duration: number) {
  if (reduceMotion) return;
  progress.setValue(0);
  const easing = Easing.bezier(...EASE_OUT);
  Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true }).start();
}

/** A short animation that runs off the JavaScript thread, and not at all under reduced motion. */
export function KeyframeView({
  frames,
  durationMs,
  playOnMount,
  ref,
  style,
  children,
}: KeyframeViewProps) {
  const [progress] = useState(() => new Animated.Value(playOnMount && !reduceMotion ? 0 : 1));
  const moving = animatedStyle(progress, frames);
  useImperativeHandle(ref, () => ({ play: () => play(progress, durationMs) }));
  useEffect(() => {
    if (playOnMount) play(progress, durationMs);
  }, [playOnMount, progress, durationMs]);
  return <Animated.View style={[style, moving]}>{children}</Animated.View>;
}
