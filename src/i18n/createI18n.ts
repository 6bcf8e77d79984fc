import type { PhonePlatform } from '../domain/platform';
import type { Language } from '../domain/settings';
import { MINUTES_PER_HOUR } from '../domain/time';
import { createGermanStrings } from './de';
import { createEnglishStrings, type Strings } from './en';
import { createSpanishStrings } from './es';
import { createFormatters, type Formatters } from './formatters';
import { createFrenchStrings } from './fr';
import type { AppLocale } from './locale';
import { createStringContext, type StringContext } from './stringContext';

/** From this many hours, a duration omits its minutes. */
const WHOLE_HOURS_THRESHOLD = 100;

const STRING_FACTORIES: Record<Language, (context: StringContext) => Strings> = {
  en: createEnglishStrings,
  es: createSpanishStrings,
  de: createGermanStrings,
  fr: createFrenchStrings,
};

export interface I18n extends Formatters {
  strings: Strings;
  /** Formats `totalMinutes` like "45 min", "6 h 35 min" or "190 h". */
  formatDuration: (totalMinutes: number) => string;
}

export function createI18n(locale: AppLocale, platform: PhonePlatform): I18n {
  const formatters = createFormatters(locale);
  const context = createStringContext(locale.language, platform, formatters.formatNumber);
  const strings = STRING_FACTORIES[locale.language](context);

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return strings.units.minutesShort(minutes);
    if (minutes === 0 || hours >= WHOLE_HOURS_THRESHOLD) return strings.units.hoursShort(hours);
    return `${strings.units.hoursShort(hours)} ${strings.units.minutesShort(minutes)}`;
  }

  return { ...formatters, strings, formatDuration };
}
