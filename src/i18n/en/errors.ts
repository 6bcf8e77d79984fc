import type { StringContext } from '../stringContext';

export function createErrorStrings({ isAndroid, formatCount, formatNumber }: StringContext) {
  return {
    byCode: {
      invalid_rule: 'That rule can’t be saved. Check the steps and minutes.',
      invalid_settings: 'That setting couldn’t be saved.',
      invalid_duration: 'Choose a session between 1 minute and 2 hours.',
      insufficient_balance: 'Your jar doesn’t hold that many minutes yet.',
      session_already_active: 'A session is already running.',
      app_not_selected: 'That app is no longer protected.',
      not_authorized: isAndroid
        ? 'Turn on Stridejar in the accessibility settings first.'
        : 'Allow Screen Time access first.',
      too_many_apps: (count: number, limit: number) =>
        `You chose ${formatCount(count, 'app', 'apps')}, and this phone can block up to ${formatNumber(limit)}. Your list is unchanged.`,
      session_start_failed: 'The session couldn’t start. Your minutes are back in your jar.',
      session_end_failed: 'The session couldn’t be ended, so it’s still running. Try again.',
      protection_failed: 'Your apps couldn’t be blocked. Try again.',
      reset_failed: 'The reset didn’t go through, and your data is still here. Try again.',
      confirmation_too_early: 'Just a few more seconds.',
      notifications_denied: 'Allow notifications in your phone’s settings to get the reminder.',
      wheelchair_permission_denied: isAndroid
        ? 'Allow wheelchair pushes in Health Connect to count them.'
        : 'Allow pushes in the Health app to count them.',
      backup_too_large: (sizeMb: number, limitMb: number) =>
        `That file is too large: it has ${formatNumber(sizeMb)} MB, and a backup can have up to ${formatNumber(limitMb)} MB.`,
      backup_truncated: 'That backup is incomplete. Copy or export it again.',
      backup_foreign: 'That file isn’t a Stridejar backup.',
      backup_newer: 'That backup is from a newer version. Update Stridejar and try again.',
      backup_inconsistent: 'That backup is damaged: its numbers don’t add up.',
      database_not_empty: 'A backup can only be restored before you set up Stridejar.',
      database_newer: 'Your data is from a newer version. Update Stridejar to open it.',
      storage_failed: 'That couldn’t be saved. Check your phone’s free space and try again.',
      share_failed: 'That couldn’t be shared. Try again.',
      unexpected: 'Something went wrong. Try again.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'This screen couldn’t be shown. Your steps and minutes are safe.',
    },
    database: {
      unreadable: {
        title: 'Your data can’t be opened',
        message:
          'Nothing has been erased. Check your phone’s free space and try again. If that doesn’t help, a reset starts fresh and unblocks your apps.',
      },
      newer: {
        title: 'Stridejar needs an update',
        message:
          'Your data was saved by a newer version. Update Stridejar to keep it, or reset to start fresh and unblock your apps.',
      },
      retryFailed: 'Your data still can’t be opened.',
    },
  };
}
