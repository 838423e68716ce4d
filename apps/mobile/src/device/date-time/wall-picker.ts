import {
  dateKeyOf,
  FIRST_YEAR,
  fromUtcDate,
  LAST_YEAR,
  timeOfDayOf,
  toUtcDate,
} from "@meetup/model";

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}

export const FIRST_DAY = `${FIRST_YEAR}-01-01`;
export const LAST_DAY = `${LAST_YEAR}-12-31`;

interface PickerOptions {
  mode: DateTimeInputProps["mode"];
  value: Date;
  timeZoneName: string;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange(event: unknown, picked: Date): void;
}

/** The phones' pickers run in UTC on UTC-built dates, so that no zone can shift a wall time. */
export function pickerOptions({ mode, value, onChange }: DateTimeInputProps): PickerOptions {
  const partOf = mode === "date" ? dateKeyOf : timeOfDayOf;
  return {
    mode,
    value: toUtcDate(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`),
    timeZoneName: "UTC",
    minimumDate: toUtcDate(`${FIRST_DAY}T12:00`),
    maximumDate: toUtcDate(`${LAST_DAY}T12:00`),
    onValueChange: (_event, picked) => onChange(partOf(fromUtcDate(picked))),
  };
}
