import { act, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '../i18n/i18n';
import { DeletableCard } from './DeletableCard';

test.each([
  ['a long swipe deletes', { translationX: -150, velocityX: 0 }, State.END, 1],
  ['a flick deletes', { translationX: -50, velocityX: -1500 }, State.END, 1],
  ['a short swipe does not', { translationX: -50, velocityX: 0 }, State.END, 0],
  ['a swipe that the system takes over does not', { translationX: -150, velocityX: 0 }, State.CANCELLED, 0],
])('%s', async (_, move, state, deletions) => {
  const onDelete = jest.fn(async () => undefined);
  render(
    <GestureHandlerRootView>
      <DeletableCard label="Soup" onPress={jest.fn()} onDelete={onDelete}>
        <Text>Soup</Text>
      </DeletableCard>
    </GestureHandlerRootView>,
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { ...move, state },
    ]),
  );
  expect(onDelete).toHaveBeenCalledTimes(deletions);
});
