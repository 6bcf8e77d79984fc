import { AppError } from '../domain/appError';
import { serializeBackup } from '../domain/backup';
import { formatHistoryCsv } from '../domain/historyCsv';
import { assertBackupSize, parseBackup } from '../domain/parseBackup';
import { readBackupRecords, writeBackupRecords } from '../storage/backupRecords';
import { listDaySummaries } from '../storage/daySummaryQueries';
import { getCurrentRule } from '../storage/ruleRepository';
import type { ChangeOutcome } from './appServices';
import { getDatabase, type ServiceContext } from './core/context';
import { commitMutation } from './core/mutation';
import { updateTrackedDays } from './steps/trackedDays';

export function exportBackup(context: ServiceContext): Promise<void> {
  return context.ports.files.shareTextFile({
    name: `stridejar-backup-${context.store.getState().today.date}.json`,
    mimeType: 'application/json',
    text: serializeBackup(readBackupRecords(getDatabase(context))),
  });
}

export function exportHistoryCsv(context: ServiceContext): Promise<void> {
  return context.ports.files.shareTextFile({
    name: `stridejar-history-${context.store.getState().today.date}.csv`,
    mimeType: 'text/csv',
    text: formatHistoryCsv(listDaySummaries(getDatabase(context))),
  });
}

export async function restoreBackup(context: ServiceContext): Promise<ChangeOutcome> {
  const file = await context.ports.files.pickFile();
  if (file === null) return 'cancelled';
  assertBackupSize(file.sizeBytes);
  const backup = parseBackup(new TextDecoder().decode(await file.readBytes()));

  await commitMutation(context, (database) => {
    if (getCurrentRule(database) !== null) {
      throw new AppError('database_not_empty', 'A restore requires a database without a rule');
    }
    writeBackupRecords(database, backup);
    updateTrackedDays(database, context.ports.clock);
  });
  return 'applied';
}
