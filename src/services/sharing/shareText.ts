import { Share } from 'react-native';

/** `offered` when the system's sheet took over, whatever the user did there. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
