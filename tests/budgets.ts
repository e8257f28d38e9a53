// The most work that the app may do. These figures may only be lowered: a change that passes one
// has to save as much elsewhere, and a change that saves work lowers its figure.

/** JavaScript that a browser loads before Home paints, in thousands of bytes. */
export const FIRST_BUNDLE_KB = 800;

/** Components rendered on a phone, from a lived-in Home. `npm run bench -- renders` counts every screen. */
export const RENDERS = {
  /** It also brings the toast, and here gives a count another digit. */
  firstTap: 99,
  /** The third folds three rows of Latest into one, which brings older rows back. */
  foldingTap: 58,
  /** The dearest of the other ten in a bout of twelve. */
  tap: 40,
  itemEdit: 391,
  progress: 321,
  allTime: 567,
  sheet: 278,
};
