import { useWindowDimensions } from 'react-native';
import { RAIL_FROM_WIDTH } from './tokens';

/** Whether the tabs stand at the side, as on a tablet. */
export function useHasRail(): boolean {
  return useWindowDimensions().width >= RAIL_FROM_WIDTH;
}
