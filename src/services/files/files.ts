import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from './pickedFile';

const SHARED_FOLDER = 'Shared';
/** The folders in the cache where this app and its libraries put the user's photos and files. */
const TEMPORARY_FOLDERS = [SHARED_FOLDER, 'Camera', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** A place for a file that is about to be shared. It stays until the next launch, as the receiving app may read it late. */
export function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export async function shareJsonFile(name: string, json: string): Promise<void> {
  const file = fileToShare(name);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Any type can be picked, since mail and drive apps often lose a JSON file's type. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset ? new File(asset.uri) : null;
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
