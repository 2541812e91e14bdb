// Getting people in with few taps: the verdict, parties, a row's button, the filters and near spellings.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, fullRoster, GENERAL, operation, sell, send } from '../backend/test/support/fixtures.js'
import { showCode } from './support/camera.js'
import { SEARCH, SMALL, startDesk } from './support/desk.js'
import { openCheckIn, openScanner, seesVerdict } from './support/door.js'

const { setUp } = await startDesk()
const TYPES = { ticketTypes: [GENERAL, { ...GENERAL, name: 'Speakers and their guests' }] }
const ORDER = { lastName: 'Okafor', orderId: '100234', buyerName: 'Ngozi Okafor', buyerEmail: 'ngozi@example.com' }
const FAMILY = [
  { ...ORDER, firstName: 'Ada', company: 'Kite Labs', note: 'Diet: nut allergy' },
  { ...ORDER, firstName: 'Bola', note: 'Wheelchair' },
  { ...ORDER, firstName: 'Chidi' },
  { ...ORDER, firstName: 'Dayo' },
]
const LONG = {
  firstName: 'Maximiliane-Theodora',
  lastName: 'Featherstonehaugh-Cholmondeley',
  company: 'Internationale Gesellschaft für Zusammenarbeit',
}
const presentAt = async (owner, event) =>
  (await fullRoster(owner, event)).flatMap((ticket) => (ticket.checkedInAt ? ticket.firstName : [])).sort()

for (const [width, size] of Object.entries({ 390: {}, 320: SMALL })) {
  test(`at ${width} px and offline, a family of four takes one scan and two taps`, async (t) => {
    const { owner, event, tickets, app } = await setUp(t, [...FAMILY, LONG], {}, size)
    await openScanner(app, event, 5)
    await app.context.setOffline(true)
    await showCode(app.page, tickets[0].code)
    await seesVerdict(app, 'Checked in', 'Ada Okafor', 'General', 'Diet: nut allergy', /^With \w+, \w+, \w+$/)
    await app.shot(`verdict-party-${width}`)
    await app.sees('1 unsent')
    await app.tap('Check in: 3 more')
    await app.sees(/Bola Okafor · General · Wheelchair/)
    await app.shot(`party-question-${width}`)
    await app.answer('Check in: all 3')
    await seesVerdict(app, /: checked in$/)
    await app.context.setOffline(false)
    await eventually(async () => assert.deepEqual(await presentAt(owner, event), ['Ada', 'Bola', 'Chidi', 'Dayo']))
  })

  test(`at ${width} px, amber is ink on bright amber and says that the badge was printed`, async (t) => {
    const { owner, event, tickets, app } = await setUp(t, [LONG], {}, size)
    const { code } = tickets[0]
    await openScanner(app, event, 1)
    await send(owner, event, [operation('check_in', { code }), operation('print', { code, printResult: 'ok' })])
    await app.figures('Checked in: 1/1')
    await showCode(app.page, code)
    const verdict = await seesVerdict(app, /^Already checked in/, 'Badge already sent to print')
    assert.equal(await verdict.evaluate((card) => getComputedStyle(card).backgroundColor), 'rgb(245, 158, 11)')
    await app.shot(`verdict-amber-${width}`)
    await app.tap('Details')
    await app.sees(/^Badge already sent to print at \d\d:\d\d$/)
  })

  test(`at ${width} px, a row checks its person in and stays in place, and the list filters by type`, async (t) => {
    const { owner, event, app } = await setUp(t, FAMILY.slice(2), TYPES, size)
    await sell(owner, event, [{ ...LONG, ticketTypeId: event.ticketTypes[1].id }])
    await openCheckIn(app, event, 3)
    await app.shot(`check-in-${width}`)
    await app.choose('Yet to arrive 3')
    await app.button('Check in: Chidi Okafor').click()
    await seesVerdict(app, 'Checked in', 'Chidi Okafor')
    await app.button('Chidi Okafor, Checked in').waitFor({ state: 'attached' })
    await app.shot(`check-in-row-${width}`)
    await app.tap('Close')

    await app.pick('Ticket type', 'Speakers and their guests')
    await app.lacks('Dayo Okafor')
    await app.page.reload()
    await app.sees('Yet to arrive 1')
    await app.fill(SEARCH, 'dayo')
    await app.sees('The filter hides 1 match.')
    await app.shot(`check-in-filtered-${width}`)
    await app.tap('Show everyone')
    await app.sees('Dayo Okafor')
    await app.fill(SEARCH, 'Okafro')
    await app.sees('No exact match')
    await app.shot(`check-in-near-${width}`)
    assert.deepEqual(await presentAt(owner, event), ['Chidi'])
  })
}

test('part of a party is checked in from Attendee Detail, which shows the note, order and buyer', async (t) => {
  const { owner, event, app } = await setUp(t, FAMILY)
  await openCheckIn(app, event, 4)
  await app.fill(SEARCH, '100234')
  await app.tap('Check in: Ada Okafor')
  await app.tap('Check in: 3 more')
  await app.answer('Only some')
  await app.sees('On the same order')
  for (const text of ['Diet: nut allergy', '100234', /^Ngozi Okafor/]) await app.sees(text)
  await app.shot('attendee-party')
  await app.tap('Check in: Dayo Okafor')
  await app.button('Check in: 2 more').waitFor()
  await eventually(async () => assert.deepEqual(await presentAt(owner, event), ['Ada', 'Dayo']))
})

test('red names the other event that this phone holds the ticket in, and offers Search and Walk-in', async (t) => {
  const { owner, event, app } = await setUp(t, 1, {}, SMALL)
  const gala = await createEvent(owner, { name: 'Evening Gala' })
  const [forGala] = await sell(owner, gala, 1)
  await app.page.reload()
  await openCheckIn(app, gala, 1)
  await app.tap('All events')
  await openScanner(app, event, 1)
  await app.context.setOffline(true)
  await showCode(app.page, forGala.code)
  const verdict = await seesVerdict(app, 'Not for this event', 'This ticket is for Evening Gala.', 'Walk-in')
  await app.shot('verdict-other-event')
  await verdict.getByRole('button', { name: 'Search' }).click()
  await app.labelled(SEARCH).and(app.page.locator(':focus')).waitFor()
})

test('an empty Check-in leads to Add guests', async (t) => {
  const { event, app } = await setUp(t, 0)
  await openCheckIn(app, event, 0)
  await app.shot('check-in-empty')
  await app.tap('Add guests')
  await app.page.getByRole('heading', { name: 'Add guests' }).first().waitFor()
})
