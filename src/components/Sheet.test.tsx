import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import '../i18n/i18n';
import { Sheet } from './Sheet';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet'));

// The library warns that it finds no native scroll view.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const nextFrames = () => act(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));

async function openSheet(onClose: () => void) {
  render(
    <Sheet title="Title" onClose={onClose}>
      <Text>Choices</Text>
    </Sheet>,
    { wrapper: BottomSheetModalProvider },
  );
  await screen.findByText('Choices');
}

test('is gone when it is unmounted before it has risen, and does not close the next', async () => {
  const onClose = jest.fn();
  await openSheet(onClose);
  screen.rerender(<Text>Screen</Text>);
  await nextFrames();
  expect(screen.queryAllByText('Choices').length).toBe(0);
  expect(onClose).not.toHaveBeenCalled();
});

test("takes Android's Back for itself", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await openSheet(onClose);
  expect(listen.mock.lastCall?.[1]({} as never)).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
