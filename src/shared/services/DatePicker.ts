export interface DatePickerProps {
  /** YYYY-MM-DD. */
  date: string;
  onDateChange: (date: string) => void;
  onClose: () => void;
}
