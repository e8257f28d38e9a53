import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, Platform, type ScrollView, type TextInputProps } from 'react-native';

/** The footer and a line of text, which stand above the keyboard. */
const ROOM_BELOW = 110;
const ROOM_ABOVE = 84;

/**
 * Props for a field that lies directly in a scrolling page. When the keyboard opens over the line
 * that was touched, the page brings that line near its top. During typing, the system follows the caret.
 */
export function useCaretInView(page: RefObject<ScrollView | null>): TextInputProps {
  const fieldTop = useRef(0);
  const touch = useRef<{ locationY: number; pageY: number }>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const line = touch.current;
      touch.current = null;
      if (!line || line.pageY < endCoordinates.screenY - ROOM_BELOW) return;
      page.current?.scrollTo({ y: fieldTop.current + line.locationY - ROOM_ABOVE });
    });
    return () => subscription.remove();
  }, [page]);

  if (Platform.OS === 'web') return {};
  return {
    onLayout: ({ nativeEvent }) => void (fieldTop.current = nativeEvent.layout.y),
    onPressIn: ({ nativeEvent }) => void (touch.current = nativeEvent),
    onBlur: () => void (touch.current = null),
  };
}
