import { ZonedCalendar } from '../ZonedCalendar';

describe('ZonedCalendar', () => {
  it.each([
    ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-07', '00:00', '2027-01-07T00:00:00+05:45'],
    ['a skipped hour', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T03:00:00-04:00'],
    ['a repeated hour', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T01:30:00-04:00'],
    ['a skipped midnight', 'America/Havana', '2027-03-14', '00:00', '2027-03-14T01:00:00-04:00'],
  ])('finds the first instant for %s', (_name, timeZone, date, time, expectedInstant) => {
    const instant = ZonedCalendar.getInstance(timeZone).getLocalInstant(date, time);

    expect(instant).toBe(Date.parse(expectedInstant));
  });

  it('changes the date at local midnight', () => {
    const calendar = ZonedCalendar.getInstance('Australia/Sydney');
    const midnight = Date.parse('2027-01-08T00:00:00+11:00');

    expect(calendar.getLocalDate(midnight - 1)).toBe('2027-01-07');
    expect(calendar.getLocalDate(midnight)).toBe('2027-01-08');
  });
});
