// Amounts as people type them, and as the app writes them back.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { LIMITS } from '../src/limits.js'
import { CURRENCIES, formatMoney, moneyText, parseMoney } from '../src/money.js'

test('each currency has its own digits, and either mark is read', () => {
  const typed = [
    ['1500', 'JPY', 1500],
    ['1,500', 'JPY', 1500],
    ['1.250', 'KWD', 1250],
    ['12,50', 'EUR', 1250],
    ['1.200,00', 'EUR', 120_000],
    ['1 200', 'EUR', 120_000],
    ['1,20,000.50', 'INR', 12_000_050],
    ['19.99', 'HUF', 1999],
  ]
  for (const [text, currency, minor] of typed) assert.deepEqual(parseMoney(text, currency), { minor })
})

test('an amount that is unclear, negative or finer than its currency is refused', () => {
  const refused = [
    ['1.200', 'EUR'],
    ['12.505', 'EUR'],
    ['-5', 'EUR'],
    ['1e3', 'EUR'],
    ['', 'EUR'],
    ['.', 'EUR'],
    ['15.5', 'JPY'],
  ]
  for (const [text, currency] of refused) assert.ok(parseMoney(text, currency).error, text)
})

test('any amount survives being written and read again, with either mark, and is shown with all its digits', () => {
  const amounts = [fc.integer({ min: 0, max: LIMITS.priceMinor }), fc.constantFrom(...CURRENCIES)]
  const property = fc.property(...amounts, (minor, { code }) => {
    const text = moneyText(minor, code)
    assert.deepEqual([parseMoney(text, code), parseMoney(text.replace('.', ','), code)], [{ minor }, { minor }])
    assert.equal(Number(formatMoney(minor, code).replace(/\D/g, '')), minor)
  })
  fc.assert(property, { seed: 16, numRuns: 500 })
})
