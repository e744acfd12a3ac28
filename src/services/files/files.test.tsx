import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deleteTemporaryFiles, pickFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function userPicks(uri: string) {
  new File(uri).create({ intermediates: true });
  new File(uri).write('diary');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'export.json', lastModified: 0 }],
  });
  return pickFile();
}

test('the copy that iOS makes of a picked file goes with the temporary files', async () => {
  const copy = 'file:///app/tmp/app.fodmapfooddiary-Inbox/export.json';
  const picked = (await userPicks(copy)) as File;
  expect(await picked.text()).toBe('diary');
  deleteTemporaryFiles();
  expect([new File(copy).exists, picked.exists]).toEqual([false, false]);
});

test("a file anywhere else is the user's own, and stays where it is", async () => {
  const own = 'file:///Drive/My-Inbox/export.json';
  await userPicks(own);
  deleteTemporaryFiles();
  expect(await new File(own).text()).toBe('diary');
});
