import dayjs from 'dayjs';

export type DateMode = 'date' | 'datetime';

export interface DateInputProps {
  label: string;
  mode: DateMode;
  /** `YYYY-MM-DD` for a date, an ISO instant for a date and time. */
  value: string | null;
  /** Null while a browser's input is empty or half typed. */
  onChange: (value: string | null) => void;
  onFocusChange?: (focused: boolean) => void;
}

export function dateValue(date: Date, mode: DateMode): string {
  return mode === 'date'
    ? dayjs(date).format('YYYY-MM-DD')
    : dayjs(date).startOf('minute').toISOString();
}
