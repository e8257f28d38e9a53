export const SLOTS = ['beforePhoto', 'afterPhoto'] as const;
export type Slot = (typeof SLOTS)[number];
