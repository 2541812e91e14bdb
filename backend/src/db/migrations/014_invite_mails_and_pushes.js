// When each address was last mailed invites, and the pushes that are left to re-send.
import { belongsTo, createTable, idColumn } from '../schema.js'

export async function up(db) {
  await createTable(db, 'inviteMails', (table) => {
    table.string('addressHash', 64).primary()
    table.text('times').notNullable()
    table.bigInteger('lastAt').notNullable().index()
  })
  await createTable(db, 'failedPushes', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'announcementId', 'announcements').index()
    table.text('tokens', 'mediumtext').notNullable()
    table.integer('sent').notNullable()
    table.integer('failed').notNullable()
    table.boolean('due').notNullable()
  })
  await db.schema.alterTable('announcements', (table) => table.boolean('mayRepeat').notNullable().defaultTo(false))
  await db('announcements').where({ state: 'failed' }).where('unreachedCount', '>', 0).update({ mayRepeat: true })
}

export async function down(db) {
  for (const table of ['failedPushes', 'inviteMails']) await db.schema.dropTable(table)
  await db.schema.alterTable('announcements', (table) => table.dropColumn('mayRepeat'))
}
