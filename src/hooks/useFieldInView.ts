import { useCallback, useEffect, useRef, type Ref, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Also shows the counter or the error under the field. */
const ROOM_BELOW = 32;

/** Props for a `ScrollView` that brings the field being typed in above the keyboard. iOS won't, for a field of several lines. */
export function useFieldInView(): ScrollViewProps & { ref: Ref<ScrollView> } {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    // A field outside this content gives no answer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - shown.current.height);
      if (y > shown.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  // iOS shrinks the page before it reports the keyboard as shown, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return {
    ref: scroller,
    innerViewRef: content as RefObject<View>,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      shown.current.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      shown.current.height = nativeEvent.layout.height;
      reveal();
    },
  };
}
