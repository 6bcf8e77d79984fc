import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/services/ports';
import type { DatabaseFile } from './databaseFile';

/** An in-memory SQLite database behind expo-sqlite's synchronous API. */
export class SqlJsDatabaseFile implements DatabaseFile {
  private database: Database | null;
  private readonly statementCache = new Map<string, Statement>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    bytes?: Uint8Array,
  ) {
    this.database = bytes === undefined ? null : new sqlJs.Database(bytes);
  }

  open(): SqlDatabase {
    return {
      execSync: (sql) => void this.getDatabase().exec(sql),
      runSync: (sql, parameters) => void this.queryRows(sql, parameters),
      getFirstSync: <Row>(sql: string, parameters: SqlValue[]) =>
        this.queryRows<Row>(sql, parameters, 1)[0] ?? null,
      getAllSync: (sql, parameters) => this.queryRows(sql, parameters),
      withTransactionSync: (task) => this.runTransaction(task),
    };
  }

  delete(): void {
    this.statementCache.clear();
    this.database?.close();
    this.database = null;
  }

  /** sql.js reopens the connection to export, which frees its statements and resets pragmas. */
  exportBytes(): Uint8Array {
    const [pragma] = this.queryRows<{ foreign_keys: number }>('PRAGMA foreign_keys', []);
    this.statementCache.clear();
    const bytes = this.getDatabase().export();
    this.getDatabase().exec(`PRAGMA foreign_keys = ${pragma?.foreign_keys ?? 0}`);
    return bytes;
  }

  private getDatabase(): Database {
    this.database ??= new this.sqlJs.Database();
    return this.database;
  }

  private queryRows<Row>(sql: string, parameters: SqlValue[], maxRowCount = Infinity): Row[] {
    const statement = this.statementCache.get(sql) ?? this.getDatabase().prepare(sql);
    this.statementCache.set(sql, statement);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (rows.length < maxRowCount && statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.reset();
    }
  }

  private runTransaction(task: () => void): void {
    this.queryRows('BEGIN', []);
    try {
      task();
      this.queryRows('COMMIT', []);
    } catch (error) {
      this.queryRows('ROLLBACK', []);
      throw error;
    }
  }
}
