/** Keeps the screen from dimming. A device may refuse, which changes nothing else. */
export interface WakeLock {
  hold(): void;
  release(): void;
}
