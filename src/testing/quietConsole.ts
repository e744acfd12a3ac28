import { cleanupAsync } from '@testing-library/react-native/pure';
import { format } from 'node:util';

// Whatever React or a library says in a test fails that test. NativeWind warns through `log`.
const complaints: string[] = [];
for (const level of ['error', 'warn', 'log'] as const) {
  console[level] = (...said) => void complaints.push(new Error(format(...said)).stack ?? '');
}

afterEach(async () => {
  // The library's own clean-up waits a turn first, in which a timer could still change the screen.
  await cleanupAsync();
  expect(complaints.splice(0)).toEqual([]);
});
