// The most work that the app may do. These figures may only be lowered: a change that passes one
// has to save as much elsewhere, and a change that saves work lowers its figure.

/** JavaScript that a browser loads before Home paints, in thousands of bytes. */
export const FIRST_BUNDLE_KB = 800;

/** Components rendered, from a lived-in Home. `npm run bench -- renders` counts every screen. */
export const RENDERS = { tap: 40, itemEdit: 394, progress: 323, sheet: 289 };
