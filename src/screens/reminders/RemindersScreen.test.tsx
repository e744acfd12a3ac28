import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { wipePhone } from '../../actions/profile/wipePhone';
import { switchReminders } from '../../actions/reminders/reminders';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { navigationRef } from '../../navigation/AppNavigation';
import { saveSettings } from '../../stores/settings';
import { phone, resetPhone, tapNotification } from '../../testing/notificationsStandIn';
import { phoneFaults } from '../../testing/phoneFaults';
import { loadPhoneStyles } from '../../testing/phoneStyles';
import { launchApp, openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const styles = loadPhoneStyles();
const SWITCH = /^Remind me to check in/;
const scheduled = () => [...phone.scheduled.values()];
const daily = (hour: number, minute = 0) => ({ type: 'daily', hour, minute, channelId: 'check-in' });
const expectTriggers = (...triggers: object[]) =>
  waitFor(() => expect(scheduled().map(({ trigger }) => trigger)).toEqual(triggers));
const openRoutes = () =>
  navigationRef
    .getRootState()
    ?.routes.map(({ name, params }) => [name, params])
    .slice(1);

async function turnOn() {
  await renderApp();
  await tap('Profile', 'tab');
  await tap('Reminders. Off');
  await tap(SWITCH, 'checkbox');
}

async function restart(meanwhile = () => {}) {
  screen.unmount();
  meanwhile();
  await launchApp();
}

const comeBack = () =>
  act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('active');
    }
  });

beforeEach(() => {
  resetPhone();
  jest.mocked(AppState.addEventListener).mockClear();
});

test('they are off, and nothing is asked, until the user turns them on', async () => {
  await renderApp();
  await openScreen('Reminders');
  await screen.findByRole('checkbox', { name: SWITCH, checked: false });
  expect([phone.questions, phone.channel, scheduled()]).toEqual([[], null, []]);

  await tap(SWITCH, 'checkbox');
  await expectTriggers(daily(11), daily(16), daily(21));
  expect(phone.questions).toEqual([{ ios: { allowAlert: true, allowSound: true, allowBadge: false } }]);
  expect(phone.channel?.showBadge).toBe(Platform.OS === 'android' ? false : undefined);

  await tap('Back');
  await openScreen('Reminders');
  await tap(SWITCH, 'checkbox');
  await expectTriggers();
});

test('the user moves, removes and adds times, up to three', async () => {
  await turnOn();
  await screen.findByRole('button', { name: 'Reminder 1: 11:00' });
  expect(screen.queryByText('Add a time')).toBeNull();
  await tap('Remove 16:00');
  await act(async () => screen.UNSAFE_getAllByType(ClockPicker)[0]!.props.onChange(7 * 60 + 45));
  await expectTriggers(daily(21), daily(7, 45));
  await tap('Add a time');
  await expectTriggers(daily(21), daily(7, 45), daily(16));
  await tap('Back');
  await screen.findByRole('button', { name: 'Reminders. Every day at 07:45, 16:00 and 21:00' });
});

test('their text follows the language', async () => {
  await turnOn();
  const expectText = (title: string, body: string) =>
    waitFor(() =>
      expect(scheduled().map(({ content }) => content)).toEqual(Array(3).fill({ title, body, sound: true })),
    );
  await expectText('How are you doing?', 'Tap to note it in your diary.');
  await act(() => saveSettings({ language: 'nl' }));
  await expectText('Hoe gaat het?', 'Tik om het in je dagboek te noteren.');
});

test('after a restart each is there once, also when the phone lost one, and nothing is asked again', async () => {
  await turnOn();
  await expectTriggers(daily(11), daily(16), daily(21));
  await restart(() => void phone.scheduled.delete('check-in-1260'));
  await expectTriggers(daily(11), daily(16), daily(21));
  expect(phone.questions).toHaveLength(1);
});

test('a return to the app leaves them alone, since one may be due and late', async () => {
  await turnOn();
  await expectTriggers(daily(11), daily(16), daily(21));
  const [first] = scheduled();
  await comeBack();
  expect(scheduled()[0]).toBe(first);
});

test('a refusal is shown with the way to the settings, until notifications are allowed', async () => {
  Object.assign(phone, { answer: 'denied', refusesToSchedule: true });
  await turnOn();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(phoneFaults(styles)).toEqual([]);
  await tap('Back');
  await screen.findByRole('button', { name: 'Reminders. Blocked by your phone' });

  Object.assign(phone, { status: 'granted', refusesToSchedule: false });
  await comeBack();
  await screen.findByRole('button', { name: /^Reminders. Every day/ });
  await expectTriggers(daily(11), daily(16), daily(21));
});

test('a block that comes later is noticed: of the channel on Android, of the app on iOS', async () => {
  await turnOn();
  await expectTriggers(daily(11), daily(16), daily(21));
  Object.assign(phone, Platform.OS === 'android' ? { isChannelOff: true } : { status: 'denied' });
  await comeBack();
  await screen.findByRole('button', { name: 'Open settings' });
});

test('a phone that fails to set them is said to, and a full disk leaves them as they were', async () => {
  phone.refusesToSchedule = true;
  await turnOn();
  await screen.findByText(/didn't set the reminders/);
  phone.refusesToSchedule = false;
  await tap('Try again');
  await expectTriggers(daily(11), daily(16), daily(21));

  await setDiskFull(true);
  await tap('Remove 16:00');
  await screen.findByText(/couldn't be saved/);
  await expectTriggers(daily(11), daily(16), daily(21));
});

test('turning them on and straight off again leaves none', async () => {
  await renderApp();
  await act(() => switchReminders(true));
  await act(() => switchReminders(false));
  await comeBack();
  await expectTriggers();
});

test('deleting all data cancels them', async () => {
  await turnOn();
  await expectTriggers(daily(11), daily(16), daily(21));
  await act(wipePhone);
  await expectTriggers();
});

test('a tap opens one check-in, on top of a form that is open', async () => {
  await renderApp();
  await openScreen('Entry', { type: 'meal' });
  await act(async () => tapNotification());
  await act(async () => tapNotification());
  expect(openRoutes()).toEqual([
    ['Entry', { type: 'meal' }],
    ['Entry', { type: 'symptom' }],
  ]);
});

test('a tap closes the sheet that would cover the check-in', async () => {
  await renderApp();
  await tap('Add to diary');
  await screen.findByRole('button', { name: 'Feeling fine' });
  await act(async () => tapNotification());
  expect(openRoutes()).toEqual([['Entry', { type: 'symptom' }]]);
  expect(screen.queryByRole('button', { name: 'Feeling fine' })).toBeNull();
  await screen.findByRole('button', { name: 'Save' });
});

test('the tap that starts the app opens the check-in, that one time', async () => {
  await renderApp();
  await restart(tapNotification);
  await waitFor(() => expect(openRoutes()).toEqual([['Entry', { type: 'symptom' }]]));
  await restart();
  expect(openRoutes()).toEqual([]);
});
