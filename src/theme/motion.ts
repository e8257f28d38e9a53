export const motionMs = { pop: 200, land: 380, arrive: 500, confetti: 1600 } as const;

export const EASE_OUT = [0.2, 0.8, 0.4, 1] as const;

export const PRESSED_SCALE = 0.93;
