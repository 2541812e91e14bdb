// Photos, likes and comments. A person is a user (kind `member`) or a ticket (kind `attendee`).
import { belongsTo, createTable, idColumn } from '../schema.js'

export async function up(db) {
  await createTable(db, 'photos', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'eventId', 'events')
    idColumn(table, 'uploaderId').notNullable()
    table.string('uploaderKind', 16).notNullable()
    idColumn(table, 'uploadId').notNullable()
    table.string('fileKey', 64).notNullable()
    table.integer('width').notNullable()
    table.integer('height').notNullable()
    table.string('caption', 300)
    table.integer('likeCount').notNullable()
    table.boolean('hidden').notNullable()
    table.bigInteger('createdAt').notNullable()
    table.unique(['uploaderId', 'eventId', 'uploadId'])
    table.index(['eventId', 'createdAt', 'id'])
  })
  await createTable(db, 'likes', (table) => {
    belongsTo(table, 'photoId', 'photos')
    idColumn(table, 'likerId').notNullable().index()
    table.primary(['photoId', 'likerId'])
  })
  await createTable(db, 'comments', (table) => {
    idColumn(table).primary()
    belongsTo(table, 'photoId', 'photos')
    idColumn(table, 'authorId').notNullable().index()
    table.string('authorKind', 16).notNullable()
    table.string('text', 300).notNullable()
    table.boolean('hidden').notNullable()
    table.bigInteger('createdAt').notNullable()
    table.index(['photoId', 'hidden'])
  })
}

export async function down(db) {
  for (const table of ['comments', 'likes', 'photos']) await db.schema.dropTable(table)
}
