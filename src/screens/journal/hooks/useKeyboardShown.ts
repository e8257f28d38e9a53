import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android reports the keyboard only after it has moved. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown() {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
