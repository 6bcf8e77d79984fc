import type { EpochMs, LocalDate, LocalTime } from '../domain/time';
import type { AppLocale } from './locale';

const DATE_STYLES = {
  /** "T" */
  weekdayNarrow: { weekday: 'narrow' },
  /** "Thu" */
  weekdayShort: { weekday: 'short' },
  /** "Jan 7" */
  monthDay: { month: 'short', day: 'numeric' },
  /** "Thu, Jan 7" */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Thursday, January 7" */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** "January 7, 2027" */
  withYear: { year: 'numeric', month: 'long', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  formatNumber: (value: number) => string;
  formatDate: (date: LocalDate, style: keyof typeof DATE_STYLES) => string;
  /** Formats the local time of day of `instant`. */
  formatTime: (instant: EpochMs) => string;
  /** Formats `instant` like "Jan 7, 8:00 AM". */
  formatDateTime: (instant: EpochMs) => string;
  formatLocalTime: (time: LocalTime) => string;
}

/** Intl emits U+202F in French numbers and before AM/PM, and Poppins has no glyph for it. */
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202F/g, '\u00A0');
}

export function createFormatters({ localeTag, uses24HourClock, timeZone }: AppLocale): Formatters {
  const numberFormat = new Intl.NumberFormat(localeTag);
  // Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
  const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';

  // Every call names its time zone, because Hermes caches the default one until a restart.
  function formatInstant(instant: EpochMs, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(localeTag, options);
    dateTimeFormats.set(cacheKey, format);
    return replaceNarrowSpaces(format.format(instant));
  }

  return {
    formatNumber: (value) => replaceNarrowSpaces(numberFormat.format(value)),
    formatDate: (date, style) =>
      formatInstant(Date.parse(`${date}T00:00:00Z`), { ...DATE_STYLES[style], timeZone: 'UTC' }),
    formatTime: (instant) => formatInstant(instant, { ...timeOptions, timeZone }),
    formatDateTime: (instant) =>
      formatInstant(instant, { ...DATE_STYLES.monthDay, ...timeOptions, timeZone }),
    formatLocalTime: (time) =>
      formatInstant(Date.parse(`1970-01-01T${time}:00Z`), { ...timeOptions, timeZone: 'UTC' }),
  };
}
