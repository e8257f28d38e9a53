const FRAME_MS = 16;

/** Returns a function for long work to await often. It lets the screen draw about once a frame. */
export function createRest() {
  let restedAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - restedAt) < FRAME_MS) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    restedAt = Date.now();
  };
}
