import { afterFrame } from './afterFrame';

const waiting = new Set<() => void>();

function runWaiting() {
  const all = [...waiting];
  waiting.clear();
  all.forEach((work) => work());
}

/**
 * Runs `work` just after the next frame, in one task with all other such work, so that React renders
 * it in one pass. A transition would be cut into slices, each of which waits behind a frame.
 */
export function afterPaint(work: () => void) {
  if (waiting.size === 0) afterFrame(runWaiting);
  waiting.add(work);
}

export const cancelAfterPaint = (work: () => void) => waiting.delete(work);
