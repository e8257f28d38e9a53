const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;contain:strict;clip-path:inset(50%)';
document.body.append(region);

/** Later than the frame that shows the change, and the last of a quick series only. */
const SETTLE_MS = 350;
let speaking: ReturnType<typeof setTimeout> | undefined;

export function announce(message: string | (() => string)) {
  clearTimeout(speaking);
  speaking = setTimeout(
    () => (region.textContent = typeof message === 'string' ? message : message()),
    SETTLE_MS,
  );
}
