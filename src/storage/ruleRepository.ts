import type { WalkingRule } from '../domain/walkingRule';
import type { SqlDatabase } from './sqlDatabase';

const COLUMNS = 'id, preset, stepsPerUnit, minutesPerUnit, effectiveFrom';

/** Returns the rule that was inserted last, whatever its `effectiveFrom`. */
export function getCurrentRule(database: SqlDatabase): WalkingRule | null {
  return database.getFirstSync(`SELECT ${COLUMNS} FROM rules ORDER BY sequence DESC LIMIT 1`, []);
}

export function listRules(database: SqlDatabase): WalkingRule[] {
  return database.getAllSync(`SELECT ${COLUMNS} FROM rules ORDER BY sequence`, []);
}

export function insertRule(database: SqlDatabase, rule: WalkingRule): void {
  database.runSync(`INSERT INTO rules (${COLUMNS}) VALUES (?, ?, ?, ?, ?)`, [
    rule.id,
    rule.preset,
    rule.stepsPerUnit,
    rule.minutesPerUnit,
    rule.effectiveFrom,
  ]);
}
