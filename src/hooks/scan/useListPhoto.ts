import { useEffect, useRef, useState } from 'react';
import type { Photo, Size } from '../../domain/camera/framing';
import { textOfPhoto, type PhotoText } from '../../domain/scan/photoText';
import { deletePhoto } from '../../services/camera/deletePhoto';
import { readPhoto } from '../../services/camera/readPhoto';
import { prepareRecognition } from '../../services/textRecognition/recogniseText';

export type PhotoStatus = 'aiming' | 'reading' | 'noText' | 'noPhoto' | 'unreadable';

/** A camera that is running. */
export interface LiveCamera {
  view: Size;
  takePhoto: () => Promise<Photo>;
}

/** Photographs a list and reads its text. Unmounting abandons a photo that is being read. */
export function useListPhoto(
  { view, takePhoto }: LiveCamera,
  onText: (recognised: PhotoText) => void,
): { status: PhotoStatus; photograph: () => Promise<void> } {
  const [status, setStatus] = useState<PhotoStatus>('aiming');
  const isWanted = useRef(true);

  useEffect(() => {
    isWanted.current = true;
    prepareRecognition();
    return () => {
      isWanted.current = false;
    };
  }, []);

  const photograph = async (): Promise<void> => {
    setStatus('reading');
    const photo = await takePhoto().catch(() => null);
    if (!photo) return setStatus('noPhoto');
    if (!isWanted.current) return deletePhoto(photo.uri);

    const rows = await readPhoto(photo, view).catch(() => null);
    if (!rows?.length) return setStatus(rows ? 'noText' : 'unreadable');
    setStatus('aiming');
    if (isWanted.current) onText(textOfPhoto(rows));
  };

  return { status, photograph };
}
