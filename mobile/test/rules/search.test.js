// Finding people in the roster: by search, by a link, and as a party.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fold, fullName } from '@organizer/shared/text.js'
import { ticketFrom } from '@organizer/shared/ticketFields.js'
import { createRoster } from '../../src/services/door/roster.js'

const codeOf = (index) => `CODE${Array.from(String(index).padStart(8, '0'), (digit) => 'ABCDEFGHJK'[digit]).join('')}`
const ticketOf = (fields, index) => ticketFrom({ id: `t${index}`, revision: 1, code: codeOf(index), ...fields })

function rosterOf(people) {
  const roster = createRoster()
  roster.merge(people.map(ticketOf))
  return roster
}
const namesOf = (tickets) => tickets.map(fullName)

const roster = rosterOf([
  { firstName: 'Anna', lastName: 'van der Berg', company: 'Kite Labs', code: 'ABCD2345EFGH', ticketTypeId: 'vip' },
  { firstName: 'Piet', lastName: 'Vanderberg', orderId: '100234', buyerName: 'Greta Öberg' },
  { firstName: '太郎', lastName: '山田', buyerEmail: 'office@yamada.example' },
  { firstName: 'Jörg', lastName: 'Müller', altCode: 'Tix-9fA3c' },
  { firstName: 'Hans', lastName: 'Mueller', altCode: '2345' },
  { firstName: 'Anne-Marie', lastName: 'Wiese', email: 'am2345@example.com' },
  { firstName: 'Ivan', lastName: 'Adams', status: 'cancelled' },
  { firstName: 'Kite', lastName: 'Zimmer' },
])

for (const [what, queries] of Object.entries({
  'a company, after people of that name': {
    kite: ['Kite Zimmer', 'Anna van der Berg'],
    'labs anna': ['Anna van der Berg'],
  },
  'an order number': { 100234: ['Piet Vanderberg'], '#100234': ['Piet Vanderberg'] },
  'the buyer': { 'greta oberg': ['Piet Vanderberg'], oeberg: ['Piet Vanderberg'], 'office@': ['太郎 山田'] },
  'a name however it is spaced': {
    vanderberg: ['Anna van der Berg', 'Piet Vanderberg'],
    'van der berg': ['Anna van der Berg', 'Piet Vanderberg'],
    山田太郎: ['太郎 山田'],
    '山田　太郎': ['太郎 山田'],
    annemarie: ['Anne-Marie Wiese'],
    'anne marie': ['Anne-Marie Wiese'],
  },
  'nobody across the gap between two names': { anad: [] },
  'umlauts spelled out or not': {
    mueller: ['Hans Mueller', 'Jörg Müller'],
    Müller: ['Jörg Müller', 'Hans Mueller'],
    'joerg muller': ['Jörg Müller'],
  },
  'a code in any spacing and letter case': {
    'abcd 2345 efgh': ['Anna van der Berg'],
    'ABCD-2345': ['Anna van der Berg'],
    'tix-9FA3C': ['Jörg Müller'],
    2345: ['Hans Mueller', 'Anne-Marie Wiese'],
  },
})) {
  test(`search finds ${what}`, () => {
    for (const [query, names] of Object.entries(queries)) assert.deepEqual(namesOf(roster.search(query)), names, query)
  })
}

test('search narrows by status and ticket type, and so do the counts', () => {
  assert.deepEqual(namesOf(roster.search('', 'cancelled')), ['Ivan Adams'])
  assert.deepEqual(namesOf(roster.search('berg', 'absent', { ticketTypeId: 'vip' })), ['Anna van der Berg'])
  assert.deepEqual([roster.counts('vip'), roster.counts().valid], [{ valid: 1, present: 0, cancelled: 0 }, 7])
})

test('near spellings are offered apart from matches', () => {
  for (const query of ['Weise', 'weise anne', 'Viese', 'Wieße']) {
    assert.deepEqual([roster.search(query), namesOf(roster.near(query))], [[], ['Anne-Marie Wiese']], query)
  }
  assert.deepEqual(namesOf(roster.near('Hnas Mueller')), ['Hans Mueller'])
  for (const query of ['weise hans', 'qqqqq', 'wei', '']) assert.deepEqual(roster.near(query), [], query)
})

test('a code that is typed in another spacing or letter case names its ticket, unless it could name two', () => {
  const shop = rosterOf(['Tix-9fA3c', 'abcde', 'ABCDE'].map((altCode) => ({ firstName: 'Tix', altCode })))
  for (const typed of ['tix 9FA3C', 'code aaaa-aaaa']) assert.equal(shop.codeTypedAs(typed), codeOf(0))
  for (const typed of ['abcde', 'Abcde', 'Tix-9fA', 'Tix']) assert.equal(shop.codeTypedAs(typed), typed)
  assert.equal(rosterOf([{ firstName: 'Anne-Marie' }]).codeTypedAs('-'), '-')
})

test('after any changes the roster lists, finds and nearly finds as a new one with the same tickets does', () => {
  const name = fc.stringMatching(/^[abü]{1,6}([ -][abü]{1,3})?$/)
  const batch = fc.array(fc.tuple(fc.nat(90), name, name), { maxLength: 80, size: 'max' })
  const property = fc.property(fc.array(batch, { maxLength: 4 }), name, (batches, query) => {
    const changed = createRoster()
    let revision = 0
    for (const people of batches) {
      changed.merge(
        people.map(([at, firstName, lastName]) => ticketOf({ firstName, lastName, revision: ++revision }, at)),
      )
      if (people.length % 2) changed.search(query)
      else changed.prepareSearch()
    }
    const fresh = createRoster()
    fresh.merge(changed.all())
    const read = (from) =>
      [from.search(''), from.search(query), from.near(query)].map((found) => namesOf(found).map(fold))
    assert.deepEqual(read(changed), read(fresh))
    for (const ticket of changed.all()) assert.ok(changed.search(fullName(ticket)).includes(ticket))
  })
  fc.assert(property, { seed: 20270106, numRuns: 40 })
})

test('a long roster stays sorted and finds exactly who has a text, as people are renamed and added', () => {
  const names = fc.sample(fc.stringMatching(/^[a-d]{2,5}$/), { seed: 20270106, numRuns: 1300 })
  const long = rosterOf(names.slice(0, 1200).map((firstName) => ({ firstName })))
  for (const [step, firstName] of names.slice(1200).entries()) {
    long.merge([ticketOf({ firstName, revision: 2 }, step * 17)])
    const all = namesOf(long.all()).sort()
    const query = firstName.slice(0, 1 + (step % 3))
    const starting = all.filter((name) => name.startsWith(query))
    const holding = all.filter((name) => name.includes(query) && !name.startsWith(query))
    assert.deepEqual([long.search(''), long.search(query)].map(namesOf), [all, [...starting, ...holding]])
  }
})

test('a link names the ticket whose barcode it holds as a whole segment or value', () => {
  const shop = rosterOf(['98765', 'a b/c+d==', '1234', 'other'].map((altCode) => ({ firstName: altCode, altCode })))
  const links = {
    'https://shop.example/t/98765': '98765',
    'https://shop.example/98765/ticket?lang=en&ref=98765': '98765',
    'shop://open?event=7&code=a%20b%2Fc+d%3D%3D#top': 'a b/c+d==',
    'https://shop.example/#/tickets/98765': '98765',
    'https://shop.example/100%/98765': '98765',
    'https://shop.example/t/987650': undefined,
    'https://shop.example/t/1234': undefined,
    'https://98765/t': undefined,
    'https://shop.example/other/98765': undefined,
    'seat/98765': undefined,
  }
  for (const [link, name] of Object.entries(links)) assert.equal(shop.find(link)?.firstName, name, link)
})

test('a party is the other valid tickets on the order, or else with the address', () => {
  const people = [
    { firstName: 'Ana', orderId: '1', email: 'home@example.com' },
    { firstName: 'Bo', orderId: '1' },
    { firstName: 'Cy', orderId: '1', status: 'cancelled' },
    { firstName: 'Di', orderId: '2', email: 'home@example.com' },
    { firstName: 'Ed' },
    { firstName: 'Flo' },
  ]
  const parties = rosterOf(people)
  const partyOf = (index) => namesOf(parties.partyOf(parties.shown(`t${index}`)))
  assert.deepEqual([0, 1, 3, 4].map(partyOf), [['Bo'], ['Ana'], ['Ana'], []])
})
