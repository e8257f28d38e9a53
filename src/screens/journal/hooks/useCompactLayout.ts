import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useTextScale } from '@/theme';

/** The height, at the usual text size, that fits the editor with everything around it. */
const ROOMY_HEIGHT = 620;

/** Android reports the keyboard only after it has moved. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether the editor needs all the room: the keyboard is up, the screen small or the text large. */
export function useCompactLayout() {
  const [typing, setTyping] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setTyping(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  const short = useWindowDimensions().height / useTextScale() < ROOMY_HEIGHT;
  return { typing, compact: typing || short };
}
