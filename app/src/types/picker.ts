export interface PickerProps {
  /** A date is YYYY-MM-DD and a time HH:MM. Neither belongs to a zone. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Shows only a calendar icon. */
  compact?: boolean;
  invalid?: boolean;
}
