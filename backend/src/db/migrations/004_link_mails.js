// Requests to mail attendees their links, each address's latest mail, and which link reached which address.
import { belongsTo, createTable } from '../schema.js'

export async function up(db) {
  await createTable(db, 'linkMailings', (table) => {
    table.increments('id')
    belongsTo(table, 'eventId', 'events').index()
    table.text('note')
    table.string('signature', 64).notNullable()
    table.bigInteger('askedAt').notNullable()
    table.integer('timesQueued').notNullable().defaultTo(0)
  })
  await createTable(db, 'linkMails', (table) => {
    table.bigIncrements('id')
    belongsTo(table, 'eventId', 'events')
    table.string('email', 254).notNullable()
    table.integer('mailingId').notNullable()
    // waiting, delayed, sent or failed. Only the first two have a `dueAt`.
    table.string('state', 16).notNullable()
    table.bigInteger('dueAt').index()
    table.integer('tries').notNullable()
    table.string('claim', 32)
    table.bigInteger('claimedUntil').notNullable().defaultTo(0)
    table.unique(['eventId', 'email'])
    table.index(['eventId', 'state'])
  })
  await createTable(db, 'mailedLinks', (table) => {
    belongsTo(table, 'ticketId', 'tickets').primary()
    table.string('linkToken', 32).notNullable()
    table.string('email', 254).notNullable()
  })
}

export async function down(db) {
  for (const table of ['mailedLinks', 'linkMails', 'linkMailings']) await db.schema.dropTable(table)
}
