// Folding text for search.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fold, hasWords, searchWords } from '../src/text.js'

const holds = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 1000 })
const finds = (name, query) => hasWords(fold(name), searchWords(query))
const anyText = fc.string({ unit: 'grapheme' })
const characters = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => String.fromCodePoint(from + index))

test('a name is found as it is typed on a plain keyboard', () => {
  // prettier-ignore
  const typedAs = {
    López: 'lopez', Łukasz: 'LUKASZ', Søren: 'soren', Strauß: 'strauss', STRAUẞ: 'strauss', 'O’Brien': "o'brien",
    'O´Neill': 'oneill', 'D′Arcy': 'darcy', İpek: 'ipek', Işık: 'ISIK', Đặng: 'dang', Þóra: 'thora', Æsa: 'aesa',
    Ｙｕｋｉ: 'yuki', Οδυσσέας: 'ΟΔΥΣ', Ёлкин: 'елкин', مُحَمَّد: 'محمد', أحمد: 'احمد', שָׂרָה: 'שרה', 王小明: '王', ﾔﾏﾀﾞ: 'ヤマダ',
    'Anne\u2011Marie': 'anne-marie', 'Smith–Jones': 'smith-jones', 'Ana\u00a0Ló\u00adpez': 'lopez, ana', 'Li\u2060am': 'liam',
  }
  for (const [name, query] of Object.entries(typedAs)) assert.ok(finds(name, query), `${query} finds ${name}`)
  for (const [name, query] of Object.entries({ López: 'lopes', 王小明: '李', ヤマタ: 'ヤマダ' }))
    assert.ok(!finds(name, query))
})

test('each letter folds as its capital does, and folding twice changes nothing', () => {
  const cased = [characters(0x20, 0x24f), characters(0x370, 0x58f), characters(0x1e00, 0x1eff)].flat()
  // Its capital is a letter where it is itself an accent.
  const letters = cased.filter((letter) => letter !== '\u037a')
  assert.deepEqual(
    letters.filter((letter) => fold(letter) !== fold(letter.toUpperCase())),
    [],
  )
  holds(anyText, (text) => fold(fold(text)) === fold(text))
})

test('composed and decomposed text fold alike, and ASCII the same beside other scripts', () => {
  holds(anyText, (text) => fold(text.normalize('NFC')) === fold(text.normalize('NFD')))
  holds(fc.string(), (ascii) => fold(`${ascii}王`) === `${fold(ascii)}王`)
})

test('a name is found by its own words in any order, and by the start of each', () => {
  holds(fc.array(anyText, { minLength: 1, maxLength: 4 }), (words) => {
    const name = words.join(' ')
    const starts = words.map((word) => [...word].slice(0, 2).join(''))
    return finds(name, words.toReversed().join(' ')) && finds(name, starts.join(' '))
  })
})
