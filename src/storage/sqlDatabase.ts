export type SqlValue = string | number | null;

/** The subset of expo-sqlite's synchronous API that the storage layer uses. */
export interface SqlDatabase {
  execSync: (sql: string) => void;
  runSync: (sql: string, parameters: SqlValue[]) => void;
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- Row describes the columns of sql.
  getFirstSync: <Row>(sql: string, parameters: SqlValue[]) => Row | null;
  getAllSync: <Row>(sql: string, parameters: SqlValue[]) => Row[];
  /** Commits after `task`, or rolls back and rethrows if it throws. Cannot nest. */
  withTransactionSync: (task: () => void) => void;
}
