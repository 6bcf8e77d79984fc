import { toAppError } from '../../domain/appError';
import type { Strings } from '../../i18n/en';

/** Returns the user-facing message for the rejection value of a use case. */
export function getErrorMessage(error: unknown, strings: Strings): string {
  const { code, excess } = toAppError(error, 'unexpected');
  const message = strings.errors.byCode[code];
  if (typeof message === 'string') return message;
  return excess ? message(excess.count, excess.limit) : strings.errors.byCode.unexpected;
}
