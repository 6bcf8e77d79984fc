import { toLocalTime, toPickerDate } from '../localTime';

it.each(['00:00', '02:30', '23:59'])('converts %s to a picker date and back', (time) => {
  expect(toLocalTime(toPickerDate(time))).toBe(time);
});

it('ignores the date and the seconds of a picker date', () => {
  expect(toLocalTime(new Date('2027-03-14T07:05:42Z'))).toBe('07:05');
});
