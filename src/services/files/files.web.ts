import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SaveToFolder } from './fileTypes';

const DOWNLOAD_START_MS = 10_000;

export async function shareJsonFile(name: string, json: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS);
}

/** A browser has only its download, of which a page never hears the outcome. */
export const saveJsonToFolder: SaveToFolder | null = null;

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset?.file ?? null;
}

/** The browser build keeps photos and exports in memory only. */
export function deleteTemporaryFiles(): void {}
