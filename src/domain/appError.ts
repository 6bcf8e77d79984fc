export type AppErrorCode =
  | 'invalid_rule'
  | 'invalid_settings'
  | 'invalid_duration'
  | 'insufficient_balance'
  | 'session_already_active'
  | 'app_not_selected'
  | 'not_authorized'
  | 'too_many_apps'
  | 'session_start_failed'
  | 'session_end_failed'
  | 'protection_failed'
  | 'reset_failed'
  | 'confirmation_too_early'
  | 'notifications_denied'
  | 'wheelchair_permission_denied'
  | 'backup_too_large'
  | 'backup_truncated'
  | 'backup_foreign'
  | 'backup_newer'
  | 'backup_inconsistent'
  | 'database_not_empty'
  | 'database_newer'
  | 'storage_failed'
  | 'share_failed'
  | 'unexpected';

interface AppErrorOptions {
  cause?: unknown;
  /** The refused quantity and its maximum, for `too_many_apps` and `backup_too_large` (in MB). */
  excess?: { count: number; limit: number };
}

/** The rejection value of every use case. The UI maps `code` to the user's words. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly excess: AppErrorOptions['excess'];

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.excess = options.excess;
  }
}

/** Returns `error` if it is an AppError, and otherwise wraps it in one with `code`. */
export function toAppError(error: unknown, code: AppErrorCode): AppError {
  return error instanceof AppError ? error : new AppError(code, String(error), { cause: error });
}
