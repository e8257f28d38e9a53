const callbacks: (() => void)[] = [];
const { port1, port2 } = new MessageChannel();
port1.onmessage = () => callbacks.shift()?.();

/**
 * Chromium draws the frame that answers a tap ahead of any message. Unlike a frame request or a
 * timer, a message is not held back in a hidden tab.
 */
export function afterFrame(callback: () => void) {
  callbacks.push(callback);
  port2.postMessage(null);
}
