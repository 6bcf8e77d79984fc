import { createFormatters, type Formatters } from '../formatters';
import type { AppLocale } from '../locale';
import { setUpI18n } from './setUp';

const INSTANT = Date.parse('2027-01-07T19:05:00-05:00');

function setUpFormatters(overrides: Partial<AppLocale>): Formatters {
  return createFormatters({
    language: 'en',
    localeTag: 'en-US',
    uses24HourClock: null,
    timeZone: 'America/New_York',
    ...overrides,
  });
}

describe('formatNumber', () => {
  it.each([
    ['en-US', '12,345'],
    ['es-ES', '12.345'],
    ['es-MX', '12,345'],
    ['de-DE', '12.345'],
  ])('groups digits for %s as %s', (localeTag, expected) => {
    expect(setUpFormatters({ localeTag }).formatNumber(12_345)).toBe(expected);
  });

  it('replaces the French group separator U+202F with U+00A0', () => {
    expect(setUpFormatters({ localeTag: 'fr-FR' }).formatNumber(1_234_567)).toBe(
      '1\u00A0234\u00A0567',
    );
  });
});

describe('formatDate', () => {
  it.each([
    ['en-US', 'Thursday, January 7'],
    ['es-ES', 'jueves, 7 de enero'],
    ['de-DE', 'Donnerstag, 7. Januar'],
    ['fr-FR', 'jeudi 7 janvier'],
  ])('formats a long date for %s', (localeTag, expected) => {
    expect(setUpFormatters({ localeTag }).formatDate('2027-01-07', 'long')).toBe(expected);
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps the date in %s', (timeZone) => {
    expect(setUpFormatters({ timeZone }).formatDate('2027-01-07', 'monthDay')).toBe('Jan 7');
  });
});

describe('time formatters', () => {
  it.each([
    ['en-US', null, /^7:05\sPM$/],
    ['en-US', true, /^19:05$/],
    ['de-DE', null, /^19:05$/],
    ['de-DE', false, /^7:05\sPM$/],
  ])('formats a time for %s with uses24HourClock %s', (localeTag, uses24HourClock, expected) => {
    expect(setUpFormatters({ localeTag, uses24HourClock }).formatTime(INSTANT)).toMatch(expected);
  });

  it('formats an instant in timeZone', () => {
    const { formatDateTime } = setUpFormatters({
      localeTag: 'de-DE',
      timeZone: 'Australia/Sydney',
    });

    expect(formatDateTime(INSTANT)).toBe('8. Jan., 11:05');
  });

  it('applies no time zone offset to a local time', () => {
    expect(setUpFormatters({ localeTag: 'fr-FR' }).formatLocalTime('20:30')).toBe('20:30');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [59, '59 min'],
    [60, '1 h'],
    [395, '6 h 35 min'],
    [5999, '99 h 59 min'],
    [6059, '100 h'],
    [60_000, '1,000 h'],
  ])('formats %i minutes as %s', (totalMinutes, expected) => {
    expect(setUpI18n('en').formatDuration(totalMinutes)).toBe(expected);
  });

  it.each([
    ['es', '6 h 35 min'],
    ['de', '6\u00A0Std. 35\u00A0Min.'],
    ['fr', '6\u00A0h 35\u00A0min'],
  ] as const)('uses the unit abbreviations of %s', (language, expected) => {
    expect(setUpI18n(language).formatDuration(395)).toBe(expected);
  });
});
