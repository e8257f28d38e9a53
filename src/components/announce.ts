import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that changed away from its focus. */
export const announce = (message: string | (() => string)) =>
  AccessibilityInfo.announceForAccessibility(typeof message === 'string' ? message : message());
