// What phones follow an event by: the states that it has been in, and when each of its topics last changed.
import { belongsTo, createTable } from '../schema.js'

export async function up(db) {
  await db.schema.alterTable('events', (table) => {
    table.string('stamp', 12).notNullable().defaultTo('0')
    table.string('topics', 500).notNullable().defaultTo('{}')
  })
  await createTable(db, 'checkpoints', (table) => {
    belongsTo(table, 'eventId', 'events')
    table.bigInteger('revision').notNullable()
    table.string('stamp', 12).notNullable()
    table.primary(['eventId', 'revision'])
  })
}

export async function down(db) {
  await db.schema.dropTable('checkpoints')
  for (const column of ['stamp', 'topics']) await db.raw('ALTER TABLE events DROP COLUMN ??', [column])
}
