import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cropToFrame, type Photo, type Size } from '../../domain/camera/framing';
import { recogniseText } from '../textRecognition/recogniseText';
import { deletePhoto } from './deletePhoto';

const CROP_QUALITY = 0.95;

async function saveCrop(photo: Photo, view: Size): Promise<string> {
  const { crop, resized } = cropToFrame(photo, view);
  const edits = ImageManipulator.manipulate(photo.uri);
  try {
    edits.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    if (resized.width < crop.width) edits.resize(resized);
    const image = await edits.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: CROP_QUALITY })).uri;
    } finally {
      // In a browser, the rendered image is one more copy.
      if ('uri' in image) deletePhoto(String(image.uri));
      image.release();
    }
  } finally {
    edits.release();
  }
}

/** The text in the frame of a photo taken in `view`. Whatever happens, the photo and its crop are deleted. */
export async function readPhoto(photo: Photo, view: Size): Promise<string> {
  const crop = await saveCrop(photo, view).finally(() => deletePhoto(photo.uri));
  const text = await recogniseText(crop).finally(() => deletePhoto(crop));
  return /\p{L}{2}/u.test(text) ? text.trim() : '';
}
