import type { CreditEntry, DayRecord } from '../../../domain/day';
import { getProtectedTokens } from '../../../domain/selection';
import type { Session } from '../../../domain/session';
import type { WalkingRule } from '../../../domain/walkingRule';
import { getBalanceMinutes } from '../../../storage/balanceRepository';
import { listDays } from '../../../storage/dayRepository';
import { listRules } from '../../../storage/ruleRepository';
import { getSelection } from '../../../storage/selectionRepository';
import { listSessions } from '../../../storage/sessionRepository';
import type { SqlDatabase } from '../../ports';

export interface Records {
  balanceMinutes: number;
  rules: WalkingRule[];
  days: DayRecord[];
  credits: CreditEntry[];
  sessions: Session[];
  selectedTokens: string[];
}

export const EMPTY_RECORDS: Records = {
  balanceMinutes: 0,
  rules: [],
  days: [],
  credits: [],
  sessions: [],
  selectedTokens: [],
};

/** Reads the committed records. A database whose first migration failed has none. */
export function readRecords(database: SqlDatabase): Records {
  if (database.getFirstSync('SELECT 1 FROM sqlite_schema', []) === null) return EMPTY_RECORDS;
  return {
    balanceMinutes: getBalanceMinutes(database),
    rules: listRules(database),
    days: listDays(database),
    credits: database.getAllSync('SELECT * FROM credits ORDER BY rowid', []),
    sessions: listSessions(database),
    selectedTokens: getProtectedTokens(getSelection(database)),
  };
}

export function findActiveSession({ sessions }: Records) {
  return sessions.find((session) => session.state === 'active');
}
