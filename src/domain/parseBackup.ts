import { z } from 'zod/v3';

import { AppError } from './appError';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup';
import { assertBackupConsistent } from './backupConsistency';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BACKUP_MEGABYTES = 100;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().positive(),
});

export function assertBackupSize(sizeBytes: number): void {
  const sizeMegabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  if (sizeMegabytes > MAX_BACKUP_MEGABYTES) {
    throw new AppError(
      'backup_too_large',
      `sizeBytes (${sizeBytes}) exceeds ${MAX_BACKUP_MEGABYTES} MB`,
      { excess: { count: sizeMegabytes, limit: MAX_BACKUP_MEGABYTES } },
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const isStartOfJsonObject = /^\s*(\{\s*("|$)|$)/.test(text);
    const code = isStartOfJsonObject ? 'backup_truncated' : 'backup_foreign';
    throw new AppError(code, 'The file is not complete UTF-8 JSON', { cause: error });
  }
}

/** Returns the backup in `text`, or throws an AppError whose code names the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new AppError('backup_foreign', `The file lacks format "${BACKUP_FORMAT}" or a version`);
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new AppError(
      'backup_newer',
      `version (${header.data.version}) exceeds ${BACKUP_VERSION}`,
    );
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    throw new AppError('backup_inconsistent', JSON.stringify(backup.error.issues[0]));
  }
  assertBackupConsistent(backup.data);
  return backup.data;
}
