/** Hermes has no ordinal plural rules, so the ending is chosen here. */
export const ordinalEnding = (nth: number) =>
  (Math.floor(nth / 10) % 10 !== 1 && ['th', 'st', 'nd', 'rd'][nth % 10]) || 'th';
