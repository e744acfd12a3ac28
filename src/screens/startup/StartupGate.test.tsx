import { mkdir } from '@dr.pogodin/react-native-fs';
import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { launchApp, tap } from '../../testing/renderApp';

test('a database that will not open gives a message and a retry', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp();
  expect(screen.getByText("Your data couldn't be opened")).toBeTruthy();
  await tap('Try again');
  expect(await screen.findByText('A verdict that fits you')).toBeTruthy();

  const excludedFolders = jest
    .mocked(mkdir)
    .mock.calls.filter(([, options]) => options?.NSURLIsExcludedFromBackupKey);
  expect(excludedFolders[0]?.[0]).toBe(Platform.OS === 'ios' ? '/documents/SQLite' : undefined);
});
