import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { restoreBackup } from '../../actions/profile/restore';
import * as backupFile from '../../domain/backup/backupFile';
import { saveSettings, useSettings } from '../../stores/settings';
import { aBackup, aNote } from '../../testing/builders';
import { openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const entries = [aNote({ at: 1000 }), aNote({ at: 2000 }), aNote({ at: 3000 })];
const folder = new Directory(Paths.document, 'Chosen');

beforeEach(async () => {
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await renderApp({ data: { entries } });
});

afterEach(() => {
  for (const spy of [File.prototype.write, backupFile.fitsBackup])
    if (jest.isMockFunction(spy)) spy.mockRestore();
});

async function exportBy(way: RegExp) {
  await tap('Profile', 'tab');
  await tap(/^Export all data/);
  await tap(way);
}

const sheetClosed = () => waitFor(() => expect(screen.queryByText('Save to a folder')).toBeNull());

async function chooseToRestore(text: string) {
  const file = new File(folder, 'export.json');
  file.write(text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: file.name, lastModified: 0 }] });
  await openScreen('Restore');
  await tap('Choose a file');
}

test('a double tap makes one export, also when the phone has no room to note it', async () => {
  await tap('Profile', 'tab');
  await tap(/^Export all data/);
  await setDiskFull(true);
  const save = screen.getByRole('button', { name: /^Save to a folder/ });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await sheetClosed();
  const copies = folder.list().map((file) => backupFile.readBackup((file as File).textSync()));
  expect(copies).toMatchObject([{ backup: { entries } }]);
});

test('an export is saved in the folder that the user chooses, and then counts as a copy', async () => {
  await exportBy(/^Save to a folder/);
  expect(await screen.findByText(/^Last exported/)).toBeTruthy();
  const [file] = folder.list() as File[];
  expect(backupFile.readBackup(await file!.text())).toMatchObject({ backup: { entries } });
});

test('notes that were left out of the summary stay out on a new phone, and after an older file', async () => {
  const choices = {
    summaryOmitsNotes: true,
    hiddenTags: ['period'],
    kitchen: [{ cooksWithOnion: false, since: 20_000 }],
  } as const;
  await act(() => saveSettings(choices));
  await exportBy(/^Save to a folder/);
  await screen.findByText(/^Last exported/);
  const reading = backupFile.readBackup(await (folder.list()[0] as File).text());
  if (!('backup' in reading)) throw new Error('The export was refused');

  await act(() => saveSettings({ summaryOmitsNotes: null, hiddenTags: null, kitchen: null }));
  for (const backup of [reading.backup, aBackup()]) {
    await act(() => restoreBackup(backup));
    expect(useSettings.getState()).toMatchObject(choices);
  }
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'backing out (%s) is no copy and no failure',
  async (code) => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(Object.assign(new Error(), { code }));
    await exportBy(/^Save to a folder/);
    await sheetClosed();
    expect(screen.getByText(/^Never exported/)).toBeTruthy();
    expect(screen.queryByText(/couldn't be made/)).toBeNull();
  },
);

test('a write that fails leaves neither a file nor a date', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });
  await exportBy(/^Save to a folder/);
  expect(await screen.findByText(/couldn't be made/)).toBeTruthy();
  expect(screen.getByText(/^Never exported/)).toBeTruthy();
  expect(folder.list()).toEqual([]);
});

test.each([
  [false, /^Never exported/],
  [true, /^Last exported/],
])('a shared export counts only once the user has it: %s', async (isSent, state) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: isSent ? 'sharedAction' : 'dismissedAction' });
  jest.mocked(shareAsync).mockClear();
  await exportBy(/^Send with another app/);
  // iOS reports the outcome. A question there could open under the share sheet, and freeze the app.
  if (Platform.OS === 'android') await tap(isSent ? 'Yes, I have it' : 'No');
  await sheetClosed();
  expect(Platform.OS === 'android' ? shareAsync : Share.share).toHaveBeenCalled();
  expect(screen.getByText(state)).toBeTruthy();
});

test('no file is written that Restore would refuse for its size', async () => {
  jest.spyOn(backupFile, 'fitsBackup').mockReturnValue(false);
  await exportBy(/^Save to a folder/);
  expect(await screen.findByText(/more than can be restored/)).toBeTruthy();
  expect(folder.list()).toEqual([]);
});

test('Restore says how much it replaces, and replaces it only after a yes', async () => {
  const restored = [aNote()];
  await chooseToRestore(backupFile.writeBackup(aBackup({ entries: restored })));
  expect(await screen.findByText('Replaces 3 on this phone')).toBeTruthy();
  await tap('Restore');
  expect(await screen.findByText(/Diary entries: 3 now, 1 afterwards/)).toBeTruthy();
  expect(await storedRows('entries')).toEqual(entries);

  await tap('Replace and restore');
  await screen.findByText('Your data is restored.');
  expect(await storedRows('entries')).toEqual(restored);
});
