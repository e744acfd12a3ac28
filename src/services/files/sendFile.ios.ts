import { Share } from 'react-native';
import type { ShareOutcome } from './fileTypes';

/**
 * expo-sharing can resolve while the sheet is still up, and a dialog that is shown then never appears and takes
 * every touch. React Native's own call waits until the sheet is gone.
 */
export async function sendFile(uri: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ url: uri });
  return action === Share.sharedAction ? 'sent' : 'cancelled';
}
