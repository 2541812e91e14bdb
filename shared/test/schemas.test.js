// What the meeting link and e-mail fields take and refuse.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { operationSchema } from '../src/schemas/door.js'
import { eventSchema } from '../src/schemas/events.js'
import { email, line } from '../src/schemas/fields.js'

const holds = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 2000 })
const { meetingUrl } = eventSchema.shape
const madeOf = (...parts) => fc.array(fc.constantFrom(...parts), { maxLength: 9 }).map((chosen) => chosen.join(''))

test('a meeting link is taken as people paste it', () => {
  const kept = [
    'https://zoom.example/j/123?pwd=a.B-c#success',
    'https://teams.example/l/meetup-join/19%3ameeting_x%40thread.v2/0?context={"Tid":"a"}',
    'https://meet.example/@team/Büro',
    'https://münchen.example/raum',
    'https://192.0.2.7:8443/room',
  ]
  for (const url of kept) assert.equal(meetingUrl.parse(` ${url}\r\n`), url)
  for (const url of ['zoom.example/j/1', 'meet.example:8443/room'])
    assert.equal(meetingUrl.parse(url), `https://${url}`)
  assert.equal(meetingUrl.parse('\u200ehttps://meet.example/a\u200b'), 'https://meet.example/a')
  assert.equal(meetingUrl.parse(' '), null)
})

test('what is not an https link is refused', () => {
  // prettier-ignore
  const refused = [
    'http://meet.example', 'javascript:alert(1)', 'java\nscript:alert(1)', 'data:text/html,x', 'zoommtg://a.example',
    'https://', 'https:meet.example', 'https://a.example@b.example', 'https://a.example\\b', 'Room 4', 'tbd', 'tbd.', '...',
    '123456789', 'host@meet.example', 'https://meet.example/a b', 'https://meet.example:99999', `a.example/${'x'.repeat(2000)}`,
  ]
  assert.deepEqual(
    refused.filter((text) => meetingUrl.safeParse(text).success),
    [],
  )
})

test('whatever is taken as a link is https, has no sign-in part, and is taken again unchanged', () => {
  // prettier-ignore
  const texts = madeOf(
    'https://', 'HTTPS://', 'http:', 'javascript:', '//', 'a.example', 'meet', '.', ':', '443', '/', '\\', '@', '?', '#',
    ' ', '\n', '\t', '%', 'ü', '\ud800', '[::1]',
  )
  const longest = fc.integer({ min: 1980, max: 1995 }).map((length) => `a.example/${'x'.repeat(length)}`)
  holds(fc.oneof(texts, fc.webUrl({ withQueryParameters: true }), longest), (text) => {
    const url = meetingUrl.safeParse(text).data
    if (!url) return
    const { protocol, username, password } = new URL(url)
    assert.deepEqual([protocol, username, password, /[\s\p{C}]/u.test(url)], ['https:', '', '', false])
    assert.equal(meetingUrl.parse(url), url)
  })
})

test('an e-mail address is taken in any letter case and script', () => {
  const addresses = ["o'brien+vip@mail.example.org", 'josé@bücher.example', '用户@例子.中国', 'a@xn--e1afmkfd.xn--p1ai']
  for (const address of addresses) assert.equal(email.parse(` ${address}\n`), address)
  assert.equal(email.parse('\u202aJose\u0301@Example.org\u202c'), 'josé@example.org')
  const common = fc.emailAddress().filter((address) => /\.[a-z]{2,}$/.test(address))
  holds(common, (address) => email.parse(address.toUpperCase()) === address)
})

test('a mistyped address is refused', () => {
  // prettier-ignore
  const refused = [
    '', 'ana', 'ana@', '@example.org', 'ana@example', 'ana@example,org', 'ana@example..org', 'ana@example.org.', 'a na@example.org',
    'ana@@example.org', 'Ana <ana@example.org>', 'a@example.org,b@example.org', 'mailto:ana@example.org', `${'a'.repeat(65)}@example.org`,
  ]
  assert.deepEqual(
    refused.filter((text) => email.safeParse(text).success),
    [],
  )
})

test('whatever is taken as an address names one recipient, and is taken again unchanged', () => {
  const part = madeOf(
    'a',
    'B',
    'İ',
    'é',
    '\u0301',
    '.',
    '-',
    '+',
    '@',
    ',',
    ';',
    '<',
    '"',
    ' ',
    '\r\n',
    '\0',
    '\u2028',
    '\u200b',
  )
  holds(part, part, (local, domain) => {
    const address = email.safeParse(`a${local}@b${domain}.org`).data
    if (!address) return
    assert.match(address, /^[^\s@,;<>"\p{C}]+@[^\s@,;<>"\p{C}]+$/u)
    assert.equal(email.parse(address), address)
  })
})

test('a line of text comes out whole, on one line, and the same a second time', () => {
  const name = line('Enter a name')
  holds(fc.oneof(fc.string({ unit: 'binary' }), madeOf('a', ' ', '\n', '\0', '\ud83d', '\ude00')), (text) => {
    const { data } = name.safeParse(text)
    return data === undefined || (data.isWellFormed() && !/\p{Cc}/u.test(data) && name.parse(data) === data)
  })
})

test('any JSON in an operation’s field is taken or refused with a message', () => {
  const valid = { id: '018f0000-0000-7000-8000-000000000000', at: '2027-06-12T07:00:00.000Z', code: 'x' }
  const types = fc.constantFrom('check_in', 'undo', 'walk_in', 'edit', 'print')
  const fields = fc.constantFrom(
    'id',
    'at',
    'code',
    'method',
    'seenRevision',
    'tempCode',
    'firstName',
    'email',
    'countryCode',
  )
  holds(types, fields, fc.jsonValue(), (type, field, value) => {
    const { data, error } = operationSchema.safeParse({ ...valid, type, [field]: value })
    return error ? error.issues[0].message.length > 0 : Number.isInteger(data.at) && data.code.length > 0
  })
})
