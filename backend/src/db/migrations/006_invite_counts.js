// How many invites each user sent today. It is apart from the invites, so that deleting them resets nothing.
import { belongsTo, createTable } from '../schema.js'

export function up(db) {
  return createTable(db, 'inviteCounts', (table) => {
    belongsTo(table, 'userId', 'users').primary()
    table.bigInteger('dayStart').notNullable()
    table.integer('sent').notNullable()
  })
}

export function down(db) {
  return db.schema.dropTable('inviteCounts')
}
