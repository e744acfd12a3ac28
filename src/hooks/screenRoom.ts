import { useWindowDimensions } from 'react-native';
import { RAIL_FROM_WIDTH } from '../theme/tokens';

/** Whether the tabs stand at the side, as on a tablet. */
export function useHasRail(): boolean {
  return useWindowDimensions().width >= RAIL_FROM_WIDTH;
}

const PICTURES_FROM_HEIGHT = 660;

/** False on a short screen or with large text, where decoration would push words and buttons out of sight. */
export function useHasRoomForPictures(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= PICTURES_FROM_HEIGHT;
}

const LARGE_TEXT_FROM = 1.4;

/** Whether words need a row's whole width, without an icon or a second column beside them. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FROM;
}
