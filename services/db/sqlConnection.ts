export type SqlValue = string | number | null

export interface SqlReader {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>
}

export interface SqlWriter extends SqlReader {
  run(sql: string, params?: readonly SqlValue[]): Promise<void>
}

/** The little that differs between expo-sqlite and the SQLite of the tests. */
export interface SqlConnection extends SqlWriter {
  /** Several statements, without parameters. */
  exec(sql: string): Promise<void>
  close(): Promise<void>
}
