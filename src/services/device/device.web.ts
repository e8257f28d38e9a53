import { randomUUID } from 'expo-crypto';
import { offsetFromDate } from '@/domain/calendar';
import type { Device } from '../types/device';
import { systemClock } from './clock';
import { weekStartOf } from './weekStart';

const VIBRATIONS = { tap: 10, success: [20, 60, 40], warning: [60, 80, 60] };

const browserLocale = () =>
  // "en-US@posix", which some systems report, is not a valid tag.
  new Intl.Locale(navigator.language.replace(/@.*/, ''));

export const device: Device = {
  clock: systemClock,
  newId: () => randomUUID(),
  lifecycle: {
    on(event, listener) {
      const listening = new AbortController();
      const { signal } = listening;
      const onVisibility = () => document.hidden === (event === 'left') && listener();
      document.addEventListener('visibilitychange', onVisibility, { signal });
      window.addEventListener(event === 'left' ? 'pagehide' : 'online', listener, { signal });
      return () => listening.abort();
    },
  },
  stash: {
    get: (key) => localStorage.getItem(`declutter.${key}`),
    set: (key, value) =>
      value === null
        ? localStorage.removeItem(`declutter.${key}`)
        : localStorage.setItem(`declutter.${key}`, value),
  },
  haptics: {
    play(kind) {
      if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(VIBRATIONS[kind]);
    },
  },
  region: {
    utcOffset: offsetFromDate,
    weekStart: () => weekStartOf(browserLocale()),
    country: () => browserLocale().region ?? null,
    languages: () => navigator.languages,
  },
};
