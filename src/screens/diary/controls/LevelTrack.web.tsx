import type { CSSProperties, ReactElement } from 'react';
import { MAX_LEVEL } from '../../../domain/diary/entries';
import { colors, TOUCH_TARGET } from '../../../theme/tokens';
import type { LevelTrackProps } from './levelTrackProps';

const THUMB = 'width: 24px; height: 24px; border: 0; border-radius: 50%; background: currentColor;';
const THUMB_RULES = `
  .level-track::-webkit-slider-thumb { appearance: none; ${THUMB} }
  .level-track::-moz-range-thumb { ${THUMB} }`;

/** The browser's own range input: the library's web slider takes no keys and tells a screen reader no value. */
export function LevelTrack({ label, value, spokenValue, color, onChange }: LevelTrackProps): ReactElement {
  const filled = `${(100 * value) / MAX_LEVEL}%`;
  const style: CSSProperties = {
    appearance: 'none',
    width: '100%',
    height: TOUCH_TARGET,
    color,
    cursor: 'pointer',
    touchAction: 'pan-y',
    background: `linear-gradient(to right, ${color} ${filled}, ${colors.selected} ${filled}) center / 100% 6px no-repeat`,
  };
  return (
    <>
      <style href="level-track" precedence="default">
        {THUMB_RULES}
      </style>
      <input
        type="range"
        className="level-track"
        aria-label={label}
        aria-valuetext={spokenValue}
        min={0}
        max={MAX_LEVEL}
        value={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onPointerUp={({ currentTarget }) => onChange(currentTarget.valueAsNumber)}
        style={style}
      />
    </>
  );
}
