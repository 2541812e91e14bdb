// What each `Idempotency-Key` has made.
import { createTable, idColumn } from '../schema.js'

export function up(db) {
  return createTable(db, 'createKeys', (table) => {
    table.string('hash', 64).primary()
    idColumn(table, 'madeId').notNullable()
    table.bigInteger('madeAt').notNullable().index()
  })
}

export function down(db) {
  return db.schema.dropTable('createKeys')
}
