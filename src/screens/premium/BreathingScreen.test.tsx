import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';
import { navigationRef } from '../../navigation/AppNavigation';
import { switchLocalBilling } from '../../services/billing/localBilling';
import { openScreen, renderApp, tap } from '../../testing/renderApp';

let mockAwake = false;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockAwake = true;
      return () => (mockAwake = false);
    }, []),
}));

const cues = () => jest.mocked(impactAsync).mock.calls.flat();
const spoken = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

// The clock is moved by hand. Fake timers won't do: under them an animation's frames never end.
let now = 0;

async function wait(...stretches: number[]) {
  for (const seconds of stretches) {
    now += seconds * 1000;
    await act(() => new Promise((resolve) => setTimeout(resolve, 150)));
  }
}

async function startBreathing() {
  await renderApp();
  await switchLocalBilling({ subscribed: true });
  await openScreen('Breathing');
  await tap(/^4-7-8/, 'radio');
  await tap('1 min', 'radio');
  jest.clearAllMocks();
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  await tap('Start');
  await screen.findByText('Breathe in');
}

afterEach(() => jest.mocked(performance.now).mockRestore());

test('gives a cue and an announcement for each phase, and ends by offering a stress entry', async () => {
  await startBreathing();
  expect(mockAwake).toBe(true);
  await wait(3, 1, 6, 1, 7);
  expect(cues()).toEqual(['heavy', 'light', 'medium']);
  expect(spoken()).toEqual(['Breathe in', 'Hold', 'Breathe out']);

  await wait(1, 4, 7, 8, 4, 7, 8);
  expect(cues()).toHaveLength(9);
  expect(mockAwake).toBe(false);
  await tap('Log stress');
  await screen.findByRole('button', { name: 'Save' });
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Entry', params: { type: 'stress' } });
});

test('pauses in the background, and goes on from the start of that breath', async () => {
  await startBreathing();
  await wait(25);
  await act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('background');
    }
  });
  const cuesBefore = cues().length;
  await wait(60);
  expect(screen.getByText('Paused')).toBeTruthy();
  expect([cues().length, mockAwake]).toEqual([cuesBefore, false]);

  await tap('Continue');
  expect(screen.getByText('Breathe in')).toBeTruthy();
  expect(screen.getByText('0:38 left')).toBeTruthy();
});
