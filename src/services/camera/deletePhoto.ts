import { File } from 'expo-file-system';

export function deletePhoto(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The next launch empties the photo folders.
  }
}
