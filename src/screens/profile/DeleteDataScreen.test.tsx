import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut, storeSession } from '../../actions/premium/account';
import { deleteServerAccount } from '../../actions/premium/accountRemoval';
import { switchLocalBilling } from '../../services/billing/localBilling';
import { useOverlays } from '../../stores/overlays';
import { aNote } from '../../testing/builders';
import { installFakeBackend, type FakeResult } from '../../testing/fakeBackend';
import { openScreen, renderApp, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

jest.mock('../../config/backend', () => ({ BACKEND_URL: 'https://backend.test' }));

const signInAs = (email: string) => act(() => storeSession({ token: 'token', userId: email, email }));
const question = () => useOverlays.getState().question?.body;
const isWiped = async () => (await storedRows('entries')).length === 0;
const LEFT = /account anna@example.com still exists, it stays on the server/;

let backend: ReturnType<typeof installFakeBackend>;

beforeEach(async () => {
  await renderApp({ data: { entries: [aNote()] } });
  backend = installFakeBackend();
  await signInAs('anna@example.com');
});

async function deleteAll() {
  await tap('Delete all data');
  await tap('Delete everything');
}

test('after signing out, it names the account that stays, before anything is deleted', async () => {
  await act(signOut);
  await openScreen('DeleteData');
  expect(await screen.findByText(LEFT)).toBeTruthy();
  await tap('Delete all data');
  expect(question()).toMatch(LEFT);
  await tap('Delete everything');
  await screen.findByText('A verdict that fits you');
  expect(backend.calls()).not.toContain('DELETE /me');
});

test('an account that was left for another is named, and one that was deleted is not', async () => {
  await signInAs('bram@example.com');
  await act(deleteServerAccount);
  await openScreen('DeleteData');
  expect(await screen.findByText(LEFT)).toBeTruthy();
  expect(screen.queryByText(/bram/)).toBeNull();
});

test('a refused sign-in stops it, and signing in again takes that message away', async () => {
  backend.results['DELETE /me'] = 401;
  await openScreen('DeleteData');
  await deleteAll();
  expect(await screen.findByText(/has expired, or your account is gone already/)).toBeTruthy();
  expect(await isWiped()).toBe(false);

  await tap('Sign in');
  await screen.findByDisplayValue('anna@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await tap('Sign in');
  expect(await screen.findByText(/Your account anna@example.com is deleted too/)).toBeTruthy();
  expect(screen.queryByText(/has expired|stays on the server/)).toBeNull();
});

test('without a reply it claims nothing about the account, and can wipe the phone alone', async () => {
  backend.results['DELETE /me'] = 'timeout';
  await openScreen('DeleteData');
  await deleteAll();
  expect(await screen.findByText(/didn't confirm that your account is deleted/)).toBeTruthy();
  expect(await isWiped()).toBe(false);

  await tap('Wipe this phone only');
  expect(question()).toMatch(LEFT);
  await tap('Delete everything');
  await screen.findByText('A verdict that fits you');
  expect(await isWiped()).toBe(true);
});

test('a failure that comes after Back is still told', async () => {
  let answer = (_result: FakeResult) => {};
  backend.results['DELETE /me'] = new Promise((resolve) => (answer = resolve));
  await openScreen('DeleteData');
  await deleteAll();
  await tap('Back');
  await act(async () => answer('timeout'));
  expect(await screen.findByText(/Nothing on this phone was deleted yet/)).toBeTruthy();
});

test.each([true, false])('says that premium ends, only to who has it (%s)', async (subscribed) => {
  await switchLocalBilling({ subscribed });
  await openScreen('DeleteData');
  await screen.findByText(subscribed ? /Your premium ends/ : /This deletes your diary/);
  await tap('Delete all data');
  expect(question()?.includes('Your premium ends')).toBe(subscribed);
});
