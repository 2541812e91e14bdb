// Takes a test server's database back to an earlier moment, under the running server.

async function tableNames(db) {
  const rows =
    db.client.dialect === 'mysql'
      ? await db('information_schema.tables').whereRaw('table_schema = DATABASE()').select('table_name as name')
      : await db('sqlite_master').where({ type: 'table' }).whereNot('name', 'like', 'sqlite%').select('name')
  return rows.map((row) => row.name)
}

/** Copies every table, and gives the function that restores them. */
export async function takeBackup(server) {
  const copies = await server.app.locals.db.transaction(async (trx) =>
    Promise.all((await tableNames(trx)).map(async (name) => [name, await trx(name)])),
  )
  return () =>
    server.app.locals.db.transaction(async (trx) => {
      const isMysql = trx.client.dialect === 'mysql'
      await trx.raw(isMysql ? 'SET foreign_key_checks = 0' : 'PRAGMA defer_foreign_keys = ON')
      for (const [name] of copies) await trx(name).delete()
      for (const [name, rows] of copies) await trx.batchInsert(name, rows, 200)
      if (isMysql) await trx.raw('SET foreign_key_checks = 1')
    })
}
