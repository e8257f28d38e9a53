const FRAME_MS = 16;

export const wait = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Returns a function for long work to await often. It lets the screen draw about once a frame. */
export function createRest() {
  let restedAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - restedAt) < FRAME_MS) return;
    await wait(0);
    restedAt = Date.now();
  };
}
