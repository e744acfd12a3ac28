import { act, render, screen } from '@testing-library/react-native';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';
import { Highlight } from './Highlight';

const highlight = (shown: boolean) => <Highlight shown={shown} look={{}} from={{ left: -80 }} />;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('what is chosen from the start mounts no animation', () => {
  render(highlight(true));
  expect(screen.toJSON()).not.toBeNull();
  expect(screen.UNSAFE_queryByType(Animated.View)).toBeNull();
});

test('a new choice moves from its start to its place', () => {
  render(highlight(false));
  screen.rerender(highlight(true));
  expect(getAnimatedStyle(screen.root)).toMatchObject({ left: -80 });
  act(() => jest.advanceTimersByTime(2 * MOTION_MS));
  expect(getAnimatedStyle(screen.root).left).toBeCloseTo(0);
});
