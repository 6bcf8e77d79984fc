import { resolveLocale, type DeviceLocale } from '../locale';

const SWISS_DEVICE: DeviceLocale = {
  languageCodes: ['it', 'fr', 'de'],
  regionCode: 'CH',
  uses24HourClock: true,
};

it('selects the first supported language of the phone', () => {
  expect(resolveLocale('system', SWISS_DEVICE, 'Europe/Zurich')).toEqual({
    language: 'fr',
    localeTag: 'fr-CH',
    uses24HourClock: true,
    timeZone: 'Europe/Zurich',
  });
});

it.each([[['ja', 'it']], [[]]])('falls back to English for languageCodes %j', (languageCodes) => {
  expect(resolveLocale('system', { ...SWISS_DEVICE, languageCodes }, 'UTC').language).toBe('en');
});

it('keeps the region when the setting overrides the language', () => {
  expect(resolveLocale('es', SWISS_DEVICE, 'UTC')).toMatchObject({
    language: 'es',
    localeTag: 'es-CH',
  });
});

it('omits the region from localeTag when regionCode is null', () => {
  expect(resolveLocale('de', { ...SWISS_DEVICE, regionCode: null }, 'UTC').localeTag).toBe('de');
});
