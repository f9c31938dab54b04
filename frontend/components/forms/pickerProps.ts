export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A `PlainDate` or a `WallTime`; in a browser, also `''` while one is half typed. */
  value: string | null;
  onChange: (value: string | null) => void;
}
