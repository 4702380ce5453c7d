/** The picker is open while it is mounted. It needs the full width of the page. */
export interface DatePickerProps {
  /** A local calendar day, YYYY-MM-DD. */
  date: string;
  /** An inline picker calls this on each change and stays open. */
  onDateChange: (date: string) => void;
  /** Called when the picker has closed itself and should be unmounted. */
  onClose: () => void;
}
