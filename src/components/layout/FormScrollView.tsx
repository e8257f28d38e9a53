import { type Ref, type RefObject, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Under a field, for its hint or error. */
const ROOM_BELOW = 32;

/** Keeps the field being typed in above its lower edge. iOS does that only for fields of one line. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: Infinity });
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  function revealField() {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const top = y + height + ROOM_BELOW - shown.current.height;
        // In a field too tall to show whole, the caret may be anywhere.
        if (top > shown.current.top && top <= y) scroll.current?.scrollTo({ y: top });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      onFocus={revealField}
      onContentSizeChange={revealField}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        revealField();
      }}
    />
  );
}
