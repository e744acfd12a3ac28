import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SaveToFolder, ShareOutcome } from './fileTypes';

const DOWNLOAD_START_MS = 10_000;

export async function shareJsonFile(name: string, json: string): Promise<ShareOutcome> {
  const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS);
  return 'unknown';
}

/** A browser has only its download, of which a page never hears the outcome. */
export const saveJsonToFolder: SaveToFolder | null = null;

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset?.file ?? null;
}

/** The browser build keeps photos and exports in memory only. */
export function deleteTemporaryFiles(): void {}
