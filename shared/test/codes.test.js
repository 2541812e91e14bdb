// Ticket codes, and which ticket a scanned text names.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { asOwnCode, createCodeIndex, isTempCode, newTempCode, newTicketCode } from '../src/codes.js'

const holds = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 500 })
const bytes = fc.uint8Array({ minLength: 12, maxLength: 12 })
const tempCodes = bytes.map((given) => newTempCode((count) => given.slice(0, count)))
const spaces = fc.string({ unit: fc.constantFrom(' ', '\n', '\r', '\t', '\u00a0', '\ufeff') })

// The source gives these bytes first, and zeros from then on.
function codeFrom(first) {
  const draws = [first]
  return newTicketCode((count) => draws.pop() ?? new Uint8Array(count))
}

test('a code has 12 characters that cannot be misread, and only a temporary one starts TMP', () => {
  holds(bytes.map(codeFrom), tempCodes, (code, tempCode) => {
    assert.match(code, /^(?!TMP)[A-HJ-NP-Z2-9]{12}$/)
    assert.match(tempCode, /^TMP[A-HJ-NP-Z2-9]{9}$/)
    assert.deepEqual([isTempCode(code), isTempCode(tempCode)], [false, true])
  })
  const spellsTmp = Uint8Array.of(17, 11, 13, ...Array(9).fill(1))
  assert.equal(codeFrom(spellsTmp), 'AAAAAAAAAAAA')
})

test('every character is as likely as any other', () => {
  const firsts = Array.from({ length: 256 }, (_, byte) => codeFrom(new Uint8Array(12).fill(byte))[0])
  assert.equal(new Set(firsts).size, 32)
  for (const first of firsts) assert.equal(firsts.filter((other) => other === first).length, 8)
})

test('our codes match trimmed and in any letter case, and a shop’s barcode exactly', () => {
  const typed = bytes.map(codeFrom).chain((code) => fc.mixedCase(fc.constant(code)))
  holds(typed, tempCodes, spaces, spaces, (text, tempCode, before, after) => {
    const index = createCodeIndex()
    index.add({ code: text.toUpperCase(), tempCode, altCode: 'pk=Abc' }, 'ticket')
    for (const scanned of [text, tempCode.toLowerCase(), 'pk=Abc'])
      assert.equal(index.find(before + scanned + after), 'ticket')
    for (const scanned of ['pk=abc', text.slice(1), `${text}A`, ''])
      assert.equal(index.find(before + scanned), undefined)
  })
})

test('a letter that only capitalizes to one of ours is not ours', () => {
  for (const letter of ['ſ', '\u212a', 'ß', 'Ａ']) assert.equal(asOwnCode(`${letter}BCD2345EFGH`), null)
})

test('removing a ticket leaves a barcode that has moved to another', () => {
  const index = createCodeIndex()
  const from = { code: 'AAAAAAAAAAAA', altCode: 'bar' }
  index.add(from, 'from')
  index.add({ code: 'BBBBBBBBBBBB', altCode: 'bar' }, 'to')
  index.remove(from, 'from')
  assert.deepEqual([index.find('bar'), index.find(from.code)], ['to', undefined])
})
