// Reads that run for every scan or page. Knex takes several times longer to build and run one than SQLite to answer.
import { memoize } from 'es-toolkit'

async function runOnSqlite({ client }, sql, bindings) {
  // Taking the connection from the pool waits for an open transaction, as any query does.
  const connection = await client.acquireConnection()
  try {
    return connection.prepare(sql).all(bindings)
  } finally {
    await client.releaseConnection(connection)
  }
}

/**
 * Gives `read(db, values)` for the query that `build(db, values)` makes. It is built once, with each value's name in
 * its place, so it must not depend on the values or bind anything else.
 */
export function compiledRead(build) {
  const names = new Proxy({}, { get: (_target, name) => name })
  const compile = memoize((db) => build(db, names).toSQL(), { getCacheKey: (db) => db.client.dialect })
  return async function read(db, values) {
    const { sql, bindings: order } = compile(db)
    const bindings = order.map((name) => values[name])
    return db.client.dialect === 'sqlite3' ? runOnSqlite(db, sql, bindings) : (await db.raw(sql, bindings))[0]
  }
}
