// Opens SQLite or MySQL/MariaDB and brings its tables up to date.
import path from 'node:path'
import knex from 'knex'
import { LRUCache } from 'lru-cache'

const MIGRATIONS = { directory: path.join(import.meta.dirname, 'migrations') }
// Values stay out of error messages, and so out of the log.
const COMMON = { migrations: MIGRATIONS, compileSqlOnError: false }

function sqlite(filename) {
  const afterCreate = (connection, done) => {
    // Scans and imports touch pages all over the indexes, and a rarer checkpoint copies each page fewer times.
    connection.pragma('wal_autocheckpoint = 20000')
    connection.pragma('journal_mode = WAL')
    // In WAL mode the default is NORMAL, which can lose the last commits in a power cut.
    connection.pragma('synchronous = FULL')
    connection.pragma('foreign_keys = ON')
    connection.pragma('cache_size = -64000')
    // Knex compiles a statement anew for each query, which costs more than running most of them.
    const prepare = connection.prepare.bind(connection)
    // SQLite itself would compile it anew at each run for a bare `limit ?`, which `.first()` adds.
    const compile = (sql) => prepare(sql.replaceAll(' limit ?', ' limit cast(? as integer)'))
    const statements = new LRUCache({ max: 200, memoMethod: compile })
    connection.prepare = (sql) => statements.memo(sql)
    done()
  }
  const pool = { min: 1, max: 1, afterCreate }
  return knex({ ...COMMON, client: 'better-sqlite3', connection: { filename }, useNullAsDefault: true, pool })
}

function mysql(uri) {
  // The event's row lock orders all writes, so the gap locks of REPEATABLE READ would only add deadlocks.
  const afterCreate = (connection, done) =>
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => done(error))
  const connection = { uri, charset: 'utf8mb4', decimalNumbers: true }
  return knex({ ...COMMON, client: 'mysql2', connection, pool: { min: 0, max: 10, afterCreate } })
}

// Knex fails a second process's migration instead of making it wait.
function migrateInTurn(db) {
  return db.transaction(async (trx) => {
    await trx.raw("SELECT GET_LOCK(CONCAT('migrate:', MD5(DATABASE())), 600)")
    try {
      await db.migrate.latest()
    } finally {
      await trx.raw("SELECT RELEASE_LOCK(CONCAT('migrate:', MD5(DATABASE())))")
    }
  })
}

/** A Knex instance, on `databaseUrl` if there is one and else on the SQLite file. */
export const connect = ({ databaseUrl, sqliteFile }) => (databaseUrl ? mysql(databaseUrl) : sqlite(sqliteFile))

/** The same, with its tables up to date. */
export async function openDatabase({ databaseUrl, sqliteFile }) {
  const db = connect({ databaseUrl, sqliteFile })
  try {
    await (databaseUrl ? migrateInTurn(db) : db.migrate.latest())
  } catch (error) {
    await db.destroy()
    throw error
  }
  return db
}
