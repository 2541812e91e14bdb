// Users, their sessions and their sign-in codes. Times in all tables are milliseconds.
import { belongsTo, createTable, idColumn } from '../schema.js'

export async function up(db) {
  await createTable(db, 'users', (table) => {
    idColumn(table).primary()
    table.string('email', 254).notNullable().unique()
    table.string('displayName', 200).notNullable()
    table.bigInteger('createdAt').notNullable()
  })
  await createTable(db, 'sessions', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'userId', 'users').index()
    table.bigInteger('lastSeenAt').notNullable()
  })
  await createTable(db, 'signInCodes', (table) => {
    table.string('email', 254).primary()
    table.string('codeHash', 64)
    table.bigInteger('expiresAt').notNullable().defaultTo(0)
    table.integer('tries').notNullable().defaultTo(0)
    table.bigInteger('hourStart').notNullable().index()
    table.integer('hourTries').notNullable().defaultTo(0)
    table.integer('hourRequests').notNullable().defaultTo(0)
  })
}

export async function down(db) {
  for (const table of ['signInCodes', 'sessions', 'users']) await db.schema.dropTable(table)
}
