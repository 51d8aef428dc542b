export interface DateTimePickerProps {
  /** A `date` value is `YYYY-MM-DD` and a `time` value is `HH:MM`. Neither has a time zone. */
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
