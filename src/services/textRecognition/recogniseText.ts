import TextRecognition, { type Frame, type TextLine } from '@react-native-ml-kit/text-recognition';
import { centreOf, type Photo, type Point } from '../../domain/camera/framing';
import type { PhotoRow } from '../../domain/camera/photoEdge';
import { inReadingOrder, type RecognisedLine } from '../../domain/camera/readingOrder';

/** On iOS, a photo without text is a rejection with this code. */
const NO_RESULT = 'Text Recognition';

const middleOf = ({ left, top, ...size }: Frame): Point => centreOf({ x: left, y: top, ...size });

const lineOf = ({ text, cornerPoints, elements }: TextLine): RecognisedLine => ({
  text,
  corners: cornerPoints ?? [],
  wordCentres: elements.flatMap(({ frame }) => (frame ? [middleOf(frame)] : [])),
});

/** Empty when the photo holds no text. Rejects when recognition is unavailable. */
export async function recogniseText(photo: Photo): Promise<PhotoRow[]> {
  try {
    const { blocks } = await TextRecognition.recognize(photo.uri);
    return inReadingOrder(
      blocks.map(({ lines }) => lines.map(lineOf)),
      photo,
    );
  } catch (error) {
    if ((error as { code?: string }).code === NO_RESULT) return [];
    throw error;
  }
}

/** ML Kit's model is part of the app, and needs no head start. */
export function prepareRecognition(): void {}
