import type { PhonePlatform } from '../../domain/platform';
import type { Language } from '../../domain/settings';
import { createI18n, type I18n } from '../createI18n';

export function setUpI18n(language: Language, platform: PhonePlatform = 'ios'): I18n {
  return createI18n(
    { language, localeTag: language, uses24HourClock: null, timeZone: 'UTC' },
    platform,
  );
}
