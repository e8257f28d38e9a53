/** A bold numeral's width, as a part of its font size. */
const CHARACTER_WIDTH = 0.66;

/** The font size, up to `largest`, at which a short text fits on one line of this width. */
export const fittedSize = (text: string, width: number, largest: number) =>
  Math.min(largest, width / (text.length * CHARACTER_WIDTH));
