import type { SqlReader, SqlValue, SqlWriter } from "./sqlConnection"

export type SqlRow = Record<string, SqlValue>

/** Goes after IN, with `JSON.stringify(values)` as its one parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))"

const ROWS_AT_A_TIME = 250

export function inBatches<Value>(values: readonly Value[], size = ROWS_AT_A_TIME): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  )
}

/** Many rows a statement, since on a phone every statement crosses to native code three times. */
export async function insertRows(sql: SqlWriter, table: string, rows: SqlRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {})
  const slots = `(${columns.map(() => "?").join()})`
  for (const batch of inBatches(rows)) {
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => slots).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    )
  }
}

/** The first column of every row. */
export async function selectValues<Value extends SqlValue>(
  sql: SqlReader,
  query: string,
  params?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await sql.all<Record<string, Value>>(query, params)
  return rows.map((row) => Object.values(row)[0] as Value)
}
