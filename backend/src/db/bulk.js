// Reads and writes many rows in few statements.
import { chunk } from 'es-toolkit'

const ROWS_PER_STATEMENT = 500

/** The rows of `query()` whose `column` holds one of `values`. */
export async function selectIn(query, column, values) {
  const rows = []
  for (const part of chunk([...new Set(values)], ROWS_PER_STATEMENT)) {
    rows.push(await query().whereIn(column, part))
  }
  return rows.flat()
}

/** Inserts rows that all have the same columns. */
export async function insertAll(db, table, rows) {
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) await db(table).insert(part)
}

/** Writes the given columns of whole rows that already exist. */
export async function updateAll(db, table, rows, columns) {
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) await db(table).insert(part).onConflict('id').merge(columns)
}
