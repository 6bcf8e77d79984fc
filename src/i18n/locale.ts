import { LANGUAGES, type Language, type Settings } from '../domain/settings';

export interface DeviceLocale {
  /** ISO 639 codes of the phone's languages, in order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  /** Null where the platform does not report the setting. */
  uses24HourClock: boolean | null;
}

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for numbers, dates and times: the app's language in the phone's region. */
  localeTag: string;
  uses24HourClock: boolean | null;
  timeZone: string;
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveLocale(
  languageSetting: Settings['language'],
  { languageCodes, regionCode, uses24HourClock }: DeviceLocale,
  timeZone: string,
): AppLocale {
  const language =
    languageSetting === 'system' ? (languageCodes.find(isLanguage) ?? 'en') : languageSetting;
  const localeTag = regionCode === null ? language : `${language}-${regionCode}`;
  return { language, localeTag, uses24HourClock, timeZone };
}
