// Events, their ticket types and their members.
import { belongsTo, createTable, idColumn } from '../schema.js'

export async function up(db) {
  await createTable(db, 'events', (table) => {
    idColumn(table).primary()
    table.string('name', 200).notNullable()
    table.bigInteger('startAt').notNullable()
    table.bigInteger('endAt').notNullable()
    table.bigInteger('closesAt').notNullable()
    table.string('timeZone', 64).notNullable()
    table.string('format', 16).notNullable()
    table.string('venue', 500)
    table.text('meetingUrl')
    table.integer('joinOpensMinutes').notNullable()
    idColumn(table, 'createdBy').notNullable()
    table.bigInteger('revision').notNullable()
    table.bigInteger('salesRevision').notNullable()
    table.text('tally').notNullable()
    table.string('salesKeyHash', 64).unique()
    idColumn(table, 'salesKeyOwnerId')
  })
  await createTable(db, 'ticketTypes', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'eventId', 'events').index()
    table.integer('position').notNullable()
    table.string('name', 200).notNullable()
    table.bigInteger('priceMinor').notNullable()
    table.string('currency', 3).notNullable()
    table.integer('capacity').notNullable()
  })
  await createTable(db, 'memberships', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'eventId', 'events')
    idColumn(table, 'userId')
    table.string('inviteEmail', 254).notNullable()
    table.string('role', 16).notNullable()
    table.string('state', 16).notNullable()
    table.bigInteger('invitedAt').notNullable()
    idColumn(table, 'invitedBy')
    table.unique(['inviteEmail', 'eventId'])
    table.index(['userId', 'eventId'])
    table.index(['eventId'])
  })
}

export async function down(db) {
  for (const table of ['memberships', 'ticketTypes', 'events']) await db.schema.dropTable(table)
}
