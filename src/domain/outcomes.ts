export const OUTCOMES = ['donated', 'sold', 'recycled', 'trashed', 'undecided'] as const;
export type Outcome = (typeof OUTCOMES)[number];
