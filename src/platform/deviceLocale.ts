import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../i18n/locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}
