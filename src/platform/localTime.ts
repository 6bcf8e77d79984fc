import type { LocalTime } from '../domain/time';

/** The time pickers run in UTC, where no time of day is skipped or repeated. */
export const PICKER_TIME_ZONE = 'UTC';

export function parseLocalTime(time: LocalTime): { hour: number; minute: number } {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

export function toPickerDate(time: LocalTime): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}

export function toLocalTime(pickerDate: Date): LocalTime {
  return pickerDate.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}
