import {
  getDateInterval,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Calendar,
  type EpochMs,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/time';

const OFFSET_PROBE_DISTANCE_MS = 24 * MS_PER_HOUR;

/** A calendar in a given time zone, independent of the time zone of the process. */
export class ZonedCalendar implements Calendar {
  private static readonly instances = new Map<string, ZonedCalendar>();

  private readonly formatter: Intl.DateTimeFormat;
  private readonly instantCache = new Map<string, EpochMs>();
  private cachedDay = { date: '', startAt: 0, endAt: 0 };

  private constructor(timeZone: string) {
    this.formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  }

  static getInstance(timeZone: string): ZonedCalendar {
    const calendar = ZonedCalendar.instances.get(timeZone) ?? new ZonedCalendar(timeZone);
    ZonedCalendar.instances.set(timeZone, calendar);
    return calendar;
  }

  getLocalDate(instant: EpochMs): LocalDate {
    if (instant < this.cachedDay.startAt || instant >= this.cachedDay.endAt) {
      const date = new Date(this.getLocalFieldsAsUtc(instant)).toISOString().slice(0, 10);
      this.cachedDay = { date, ...getDateInterval(date, this) };
    }
    return this.cachedDay.date;
  }

  getLocalMidnight(date: LocalDate): EpochMs {
    return this.getLocalInstant(date, '00:00');
  }

  getLocalInstant(date: LocalDate, time: LocalTime): EpochMs {
    const dateTime = `${date}T${time}:00Z`;
    const instant = this.instantCache.get(dateTime) ?? this.findInstant(Date.parse(dateTime));
    this.instantCache.set(dateTime, instant);
    return instant;
  }

  /** The larger of the offsets around a transition gives the earliest candidate. */
  private findInstant(localFieldsAsUtc: number): EpochMs {
    const offsetsMs = [-OFFSET_PROBE_DISTANCE_MS, OFFSET_PROBE_DISTANCE_MS]
      .map((distanceMs) => localFieldsAsUtc + distanceMs)
      .map((probeAt) => this.getLocalFieldsAsUtc(probeAt) - probeAt);
    let instant = localFieldsAsUtc - Math.max(...offsetsMs);
    while (this.getLocalFieldsAsUtc(instant) < localFieldsAsUtc) instant += MS_PER_MINUTE;
    return instant;
  }

  /** Returns the local date, hour and minute of `instant`, encoded as a UTC timestamp. */
  private getLocalFieldsAsUtc(instant: EpochMs): number {
    const fields = this.formatter.format(instant).match(/\d+/g) ?? [];
    const [month = NaN, day, year = NaN, hour, minute] = fields.map(Number);
    return Date.UTC(year, month - 1, day, hour, minute);
  }
}
