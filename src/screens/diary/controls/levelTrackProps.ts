export interface LevelTrackProps {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  spokenValue: string;
  color: string;
  /** Also called for a touch that leaves the value as it is, which rates an unrated zero. */
  onChange: (value: number) => void;
}
