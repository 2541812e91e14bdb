// Reads and writes many rows in few statements.
import { chunk, pick } from 'es-toolkit'

const ROWS_PER_STATEMENT = 500
const ROWS_PER_SWEEP = 20

/** The rows of `query()` whose `column` holds one of `values`. */
export async function selectIn(query, column, values) {
  const rows = []
  for (const part of chunk([...new Set(values)], ROWS_PER_STATEMENT)) {
    rows.push(await query().whereIn(column, part))
  }
  return rows.flat()
}

/**
 * Deletes some rows of `query()`, each by its primary `key`. MySQL would else lock an index before the row, and
 * deadlock with a write of that row.
 */
export async function deleteByKey(query, key) {
  for (const value of await query().limit(ROWS_PER_SWEEP).pluck(key)) await query().where(key, value).delete()
}

// SQLite takes longer to compile a statement of 500 rows than to run one of a single row 500 times, and it holds
// each such statement's megabytes until the next garbage collection.
async function runForEach(trx, rows, build) {
  const columns = Object.keys(rows[0])
  const { sql, bindings: order } = build(Object.fromEntries(columns.map((column) => [column, column]))).toSQL()
  const statement = (await trx.client.acquireConnection()).prepare(sql)
  const bindable = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null))
  for (const row of rows) statement.run(order.map((column) => bindable(row[column])))
}

async function writeAll(db, rows, buildMany, buildOne = buildMany) {
  if (rows.length > 0 && db.isTransaction && db.client.dialect === 'sqlite3') return runForEach(db, rows, buildOne)
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) await buildMany(part)
}

/** Inserts rows that all have the same columns. */
export function insertAll(db, table, rows) {
  return writeAll(db, rows, (part) => db(table).insert(part))
}

/** Writes the given columns of whole rows that already exist. */
export function updateAll(db, table, rows, columns) {
  return writeAll(
    db,
    rows,
    (part) => db(table).insert(part).onConflict('id').merge(columns),
    (row) => db(table).where({ id: row.id }).update(pick(row, columns)),
  )
}
