import { renderHook } from '@testing-library/react-native';
import type { RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useFieldInView } from './useFieldInView';

/** Where the page scrolls to when the keyboard leaves 300 points of it. */
function scrollFor(field: { top: number; height: number }, scrolledTo = 0) {
  const props = renderHook(useFieldInView).result.current;
  const scrollTo = jest.fn();
  (props.ref as RefObject<unknown>).current = { scrollTo };
  (props.innerViewRef as RefObject<unknown>).current = {};
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content: unknown, report: (...box: number[]) => void) =>
      report(0, field.top, 350, field.height),
  } as never);

  props.onScroll?.({ nativeEvent: { contentOffset: { y: scrolledTo } } } as never);
  props.onLayout?.({ nativeEvent: { layout: { height: 300 } } } as never);
  return scrollTo.mock.lastCall?.[0].y;
}

test('brings a covered field above the keyboard, with room for its counter', () => {
  expect(scrollFor({ top: 600, height: 96 })).toBe(428);
});

test('keeps the start of a field that is taller than the room', () => {
  expect(scrollFor({ top: 100, height: 400 })).toBe(100);
});

test('leaves the page alone when the field is in view', () => {
  expect(scrollFor({ top: 600, height: 96 }, 500)).toBeUndefined();
});
