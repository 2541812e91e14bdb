// A ticket's order, note, last print, last change of holder and check-in ids; its further codes; and each door phone's count.
import { belongsTo, createTable, idColumn } from '../schema.js'

const ADDED = [
  'orderId',
  'buyerName',
  'buyerEmail',
  'note',
  'extraCodeList',
  'checkInIdList',
  'undoneIdList',
  'printedAt',
  'passedOnAt',
]
// Twenty ids and the commas between them.
const LIST_LENGTH = 20 * 37 - 1

async function fillTickets(db) {
  if (db.client.dialect === 'mysql') await db.raw('SET SESSION group_concat_max_len = 100000000')
  const own = (where) => db('operations').where(where).where('ticketId', db.ref('tickets.id'))
  const checkInIds = () => own({ action: 'check_in' }).select(db.raw(`substr(group_concat(id), 1, ${LIST_LENGTH})`))
  await db('tickets')
    .whereIn('id', db('operations').select('ticketId'))
    .update({
      checkInIdList: checkInIds().whereNull('undoneBy'),
      undoneIdList: checkInIds().whereNotNull('undoneBy'),
      printedAt: own({ printResult: 'ok' }).max('at'),
    })
}

// A revision is the time at which the server took the operation.
function fillDoorPhones(db) {
  const phones = db('operations')
    .select('eventId', 'deviceId')
    .select(
      db.raw("sum(case when ?? = 'check_in' and ?? is null then 1 else 0 end) as ??", [
        'action',
        'undoneBy',
        'checkIns',
      ]),
    )
    .max({ last: 'sequence' })
    .whereNotNull('deviceId')
    .groupBy('eventId', 'deviceId')
  const rows = db
    .from(phones.as('phones'))
    .join('operations', 'operations.sequence', 'phones.last')
    .select('phones.eventId', 'phones.deviceId', 'byUserId', 'checkIns', 'revision')
  return db.raw('insert into ?? (??) ' + rows.toQuery(), [
    'doorPhones',
    ['eventId', 'deviceId', 'userId', 'checkIns', 'heardAt'],
  ])
}

export async function up(db) {
  await db.schema.alterTable('tickets', (table) => {
    table.string('orderId', 200)
    table.string('buyerName', 200)
    table.string('buyerEmail', 254)
    table.string('note', 300)
    table.text('extraCodeList')
    table.text('checkInIdList')
    table.text('undoneIdList')
    table.bigInteger('printedAt')
    table.bigInteger('passedOnAt')
  })
  await createTable(db, 'ticketCodes', (table) => {
    belongsTo(table, 'eventId', 'events')
    table.string('code', 12).notNullable()
    idColumn(table, 'ticketId').notNullable()
    table.bigInteger('retiredAt')
    table.primary(['eventId', 'code'])
  })
  await createTable(db, 'doorPhones', (table) => {
    belongsTo(table, 'eventId', 'events')
    table.string('deviceId', 200).notNullable()
    idColumn(table, 'userId')
    table.integer('checkIns').notNullable()
    table.bigInteger('heardAt').notNullable()
    table.primary(['eventId', 'deviceId'])
  })
  await fillTickets(db)
  await fillDoorPhones(db)
}

export async function down(db) {
  for (const table of ['doorPhones', 'ticketCodes']) await db.schema.dropTable(table)
  for (const column of ADDED) await db.raw('alter table ?? drop column ??', ['tickets', column])
}
