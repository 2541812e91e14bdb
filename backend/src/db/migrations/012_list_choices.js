// What was chosen for an event's earlier lists, and when its shop last sent a sale.
import { belongsTo, createTable } from '../schema.js'

export async function up(db) {
  await createTable(db, 'listChoices', (table) => {
    belongsTo(table, 'eventId', 'events').primary()
    table.text('lists', 'mediumtext').notNullable()
  })
  await db.schema.alterTable('events', (table) => table.bigInteger('lastSaleAt'))
}

export async function down(db) {
  await db.schema.dropTable('listChoices')
  await db.raw('alter table ?? drop column ??', ['events', 'lastSaleAt'])
}
