import type { MouseEvent, PointerEvent, Ref } from 'react';
import { cssSheet, domStyle } from './domStyle';
import type { TappableProps } from './Tappable';

const LONG_PRESS_MS = 500;
/** A pointer that travels further than this is dragging. */
const SLOP = 10;

/** The last press on something that can be held or dragged. `spentOn` is what it did that to. */
let press: { x: number; y: number; timer: number; spentOn?: EventTarget } | undefined;
const stopHolding = () => clearTimeout(press?.timer);

const pointerHandlers = (onLongPress?: () => void, ignoresDrags?: boolean) => ({
  onPointerDown({ button, clientX: x, clientY: y, currentTarget }: PointerEvent) {
    stopHolding();
    if (button !== 0) return;
    const timer = window.setTimeout(() => {
      if (!onLongPress) return;
      press = { x, y, timer, spentOn: currentTarget };
      onLongPress();
    }, LONG_PRESS_MS);
    press = { x, y, timer };
  },
  onPointerMove({ buttons, clientX, clientY, currentTarget }: PointerEvent) {
    if (!press || !buttons || Math.hypot(clientX - press.x, clientY - press.y) <= SLOP) return;
    stopHolding();
    if (ignoresDrags) press.spentOn = currentTarget;
  },
  onPointerUp: stopHolding,
  onPointerLeave: stopHolding,
  onContextMenu: (event: MouseEvent) => event.preventDefault(),
});

/** A key's click has no `detail`. */
const isSpent = (event: MouseEvent) => event.detail > 0 && press?.spentOn === event.currentTarget;

/**
 * The browser's own button, which `public/index.html` dims while pressed. A Pressable would render
 * again for each hover, focus, press and release.
 */
export function Tappable(props: TappableProps) {
  const { label, role, onPress, onLongPress, ignoresDrags, style, testID, ref, ...others } = props;
  const {
    accessible,
    accessibilityHint,
    accessibilityActions,
    onAccessibilityAction,
    ...attributes
  } = others;
  const followsPointer = !!onLongPress || ignoresDrags;
  return (
    <button
      type="button"
      // Without one, a closing Modal gives its opener -1, and Tab never reaches it again.
      tabIndex={0}
      ref={ref as Ref<HTMLButtonElement>}
      role={role ?? 'button'}
      aria-label={label}
      aria-disabled={props.disabled || undefined}
      data-testid={testID}
      data-dims
      onClick={(event) => {
        event.stopPropagation();
        if (!(followsPointer && isSpent(event))) onPress?.();
      }}
      {...(followsPointer && pointerHandlers(onLongPress, ignoresDrags))}
      {...domStyle([styles.reset$raw, style, props.disabled && styles.disabled])}
      {...attributes}
    />
  );
}

const styles = cssSheet({
  // Lays a button out as a View.
  reset$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    position: 'relative',
    zIndex: 0,
    boxSizing: 'border-box',
    minHeight: 0,
    minWidth: 0,
    margin: 0,
    padding: 0,
    border: '0 solid',
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
  disabled: { opacity: 0.5, cursor: 'default' },
});
