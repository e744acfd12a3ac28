import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile, SaveToFolder, ShareOutcome } from './fileTypes';
import { sendFile } from './sendFile';

const JSON_TYPE = 'application/json';
const SHARED_FOLDER = 'Shared';
const PICKED_FOLDER = 'DocumentPicker';
/** Where iOS puts its own copy of a picked file, outside the cache. */
const IOS_INBOX = /\/tmp\/[^/]+-Inbox\//;
/** The folders in the cache where this app and its libraries put the user's photos and files. */
const TEMPORARY_FOLDERS = [SHARED_FOLDER, 'Camera', 'ImageManipulator', PICKED_FOLDER, 'Print'];

function temporaryFile(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

/** A place for a file that is about to be shared. It stays until the next launch, as the receiving app may read it late. */
export const fileToShare = (name: string): File => temporaryFile(SHARED_FOLDER, name);

export async function shareJsonFile(name: string, json: string): Promise<ShareOutcome> {
  const file = fileToShare(name);
  file.create();
  file.write(json);
  return sendFile(file.uri, JSON_TYPE);
}

/** iOS and Android name the error differently, and both names hold this. */
const isCancelled = (error: unknown): boolean => /CANCELLED/.test(String((error as { code?: string }).code));

/** Asks for a folder and writes the file there. False when the user backs out. */
export const saveJsonToFolder: SaveToFolder | null = async (name, json) => {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isCancelled(error)) return false;
    throw error;
  }
  const file = folder.createFile(name, JSON_TYPE);
  try {
    file.write(json);
  } catch (error) {
    // Half a file would pass for a copy.
    file.delete();
    throw error;
  }
  return true;
};

/** Any type can be picked, since mail and drive apps often lose a JSON file's type. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  // Left there, a whole diary would outlast "Delete all data".
  if (IOS_INBOX.test(asset.uri)) await file.move(temporaryFile(PICKED_FOLDER, 'picked'));
  return file;
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
