import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { frameIn, type Box, type ScanTarget, type Size } from '../../domain/camera/framing';
import { colors, radii } from '../../theme/tokens';

/** The straight ends of a corner mark. */
const ARM = 14;
/** The marks lie on the dimmed part, where a white label can't hide them. */
const MARK_OFFSET = 6;

/** The four rounded corners of a box, clockwise and `offset` outside it, each a piece of an SVG path. */
function cornersOf({ x, y, width, height }: Box, offset: number): string[] {
  const [left, top, right, bottom] = [x - offset, y - offset, x + width + offset, y + height + offset];
  const radius = radii.field + offset;
  // Each corner, with the direction in which the outline leaves it.
  const corners = [
    [left, top, 1, 0],
    [right, top, 0, 1],
    [right, bottom, -1, 0],
    [left, bottom, 0, -1],
  ] as const;
  return corners.map(([cornerX, cornerY, towardX, towardY]) => {
    const before = (distance: number): string =>
      `${cornerX - towardY * distance} ${cornerY + towardX * distance}`;
    const after = (distance: number): string =>
      `${cornerX + towardX * distance} ${cornerY + towardY * distance}`;
    const bend = `A${radius} ${radius} 0 0 1 ${after(radius)}`;
    return `${before(radius + ARM)} L${before(radius)} ${bend} L${after(radius + ARM)}`;
  });
}

/** Dims the picture around the frame, and marks the frame's corners. */
export function AimingFrame({ view, target }: { view: Size; target: ScanTarget }): ReactElement {
  const frame = frameIn(view, target);
  const dimmed = `M0 0 H${view.width} V${view.height} H0 Z M${cornersOf(frame, 0).join(' L')} Z`;
  const marks = `M${cornersOf(frame, MARK_OFFSET).join(' M')}`;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={view.width} height={view.height}>
        <Path d={dimmed} fill={colors.scrim} fillOpacity={0.55} fillRule="evenodd" />
        <Path d={marks} fill="none" stroke={colors.action} strokeWidth={3} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
