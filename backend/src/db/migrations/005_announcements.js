// Announcements, with the claim of the process that is sending one and how far it got.
import { belongsTo, createTable, idColumn } from '../schema.js'

const BY_PUSH_TOKEN = ['eventId', 'status', 'pushToken']

export async function up(db) {
  await createTable(db, 'announcements', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'eventId', 'events')
    table.string('title', 60).notNullable()
    table.string('body', 500).notNullable()
    table.string('topic', 16).notNullable()
    table.string('sessionName', 200)
    table.bigInteger('sendAt').notNullable()
    table.string('state', 16).notNullable()
    table.integer('sentCount').notNullable().defaultTo(0)
    table.integer('failedCount').notNullable().defaultTo(0)
    table.integer('unreachedCount').notNullable().defaultTo(0)
    table.string('lastToken', 512).notNullable().defaultTo('')
    idColumn(table, 'createdBy').notNullable()
    idColumn(table, 'claimId')
    table.bigInteger('claimedAt')
    table.index(['eventId', 'state', 'sendAt'])
    table.index(['state', 'sendAt'])
  })
  await db.schema.alterTable('tickets', (table) => table.index(BY_PUSH_TOKEN))
}

export async function down(db) {
  await db.schema.alterTable('tickets', (table) => table.dropIndex(BY_PUSH_TOKEN))
  await db.schema.dropTable('announcements')
}
