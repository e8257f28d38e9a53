/** Calls back once the next frame has been drawn. */
export const afterFrame = (callback: () => void) =>
  void requestAnimationFrame(() => setTimeout(callback));
