import { shareAsync } from 'expo-sharing';
import type { ShareOutcome } from './fileTypes';

export async function sendFile(uri: string, mimeType: string): Promise<ShareOutcome> {
  await shareAsync(uri, { mimeType });
  return 'unknown';
}
