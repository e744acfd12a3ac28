import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { frameIn, type ScanTarget, type Size } from '../../domain/camera/framing';
import { colors, radii } from '../../theme/tokens';

const RADIUS = radii.entry;
/** The straight ends of a corner mark. */
const ARM = 14;

/** Dims the picture around the frame, and marks the frame's corners. */
export function AimingFrame({ view, target }: { view: Size; target: ScanTarget }): ReactElement {
  const { x, y, width, height } = frameIn(view, target);
  // Clockwise: each corner, with the directions in which the outline reaches and leaves it.
  const corners = [
    [x, y, 0, -1, 1, 0],
    [x + width, y, 1, 0, 0, 1],
    [x + width, y + height, 0, 1, -1, 0],
    [x, y + height, -1, 0, 0, -1],
  ] as const;
  const marks = corners.map(([cornerX, cornerY, inX, inY, outX, outY]) => {
    const before = (distance: number): string => `${cornerX - inX * distance} ${cornerY - inY * distance}`;
    const after = (distance: number): string => `${cornerX + outX * distance} ${cornerY + outY * distance}`;
    const bend = `A${RADIUS} ${RADIUS} 0 0 1 ${after(RADIUS)}`;
    return `${before(RADIUS + ARM)} L${before(RADIUS)} ${bend} L${after(RADIUS + ARM)}`;
  });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={view.width} height={view.height}>
        <Path
          d={`M0 0 H${view.width} V${view.height} H0 Z M${marks.join(' L')} Z`}
          fill={colors.scrim}
          fillOpacity={0.5}
          fillRule="evenodd"
        />
        <Path
          d={`M${marks.join(' M')}`}
          fill="none"
          stroke={colors.action}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
