// Sign-in codes that can be sent again, chosen names, deleted accounts' sessions, quotas and the health check's row.
import { createTable, idColumn } from '../schema.js'

export async function up(db) {
  await createTable(db, 'signInAttempts', (table) => {
    table.string('email', 254).primary()
    table.string('seed', 32)
    table.integer('length').notNullable().defaultTo(0)
    table.bigInteger('sentAt').notNullable().defaultTo(0)
    table.string('usedBy', 64)
    table.integer('tries').notNullable().defaultTo(0)
    table.bigInteger('hourStart').notNullable().index()
    table.integer('hourTries').notNullable().defaultTo(0)
    table.integer('hourMails').notNullable().defaultTo(0)
  })
  // Its codes last ten minutes, and only their hashes were kept.
  await db.schema.dropTable('signInCodes')

  await db.schema.alterTable('users', (table) => table.boolean('nameChosen').notNullable().defaultTo(false))
  await db('users')
    .whereRaw("?? <> SUBSTR(??, 1, INSTR(??, '@') - 1)", ['displayName', 'email', 'email'])
    .update({ nameChosen: true })

  await createTable(db, 'deletedSessions', (table) => idColumn(table).primary())
  await db.schema.alterTable('events', (table) => table.index(['createdBy']))
  await createTable(db, 'health', (table) => table.bigInteger('checkedAt').primary())
  await db('health').insert({ checkedAt: 0 })
}

export function down() {
  throw new Error('To go back to an earlier release, restore its backup.')
}
