import { useWindowDimensions } from 'react-native';

const PICTURES_FROM_HEIGHT = 660;

/** False on a short screen or with large text, where decoration would push words and buttons out of sight. */
export function useHasRoomForPictures(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= PICTURES_FROM_HEIGHT;
}
