export function deletePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
