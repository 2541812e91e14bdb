// Dates and times as shops and spreadsheets write them. The whole column shows whether the day or the month is first.
import { once } from 'es-toolkit'
import { Info } from 'luxon'
import { fold } from '../../../../shared/src/text.js'
import { DAY, HOUR, MINUTE, zoneOffset } from '../../../../shared/src/times.js'
import { eachInTurns } from '../../utils/pacing.js'
import { quoted } from './questions.js'
import { LANGUAGES } from './vocabulary.js'

const CLOCK = /(?:t|\b)(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?: ?([ap])\.? ?m\b\.?)?| ?([ap])m\b)(.*)$/
const OFFSET = /^(?:utc|gmt)? ?([+-])(\d{1,2}):?(\d\d)?(?: \(.*\)| [a-z]+)?$/
const NUMERIC = /^(?:\p{L}+\.?,? )?(\d{1,4})([-/.]) ?(\d{1,2})\2 ?(\d{1,4})\b\D*$/u
// Only names that mean one offset everywhere.
// prettier-ignore
const ZONE_HOURS = new Map(Object.entries({
  z: 0, utc: 0, gmt: 0, wet: 0, west: 1, bst: 1, cet: 1, mez: 1, cest: 2, mesz: 2, eet: 2, eest: 3, jst: 9, aest: 10,
  aedt: 11, nzst: 12, nzdt: 13, edt: -4, est: -5, cdt: -5, mdt: -6, mst: -7, pdt: -7, pst: -8,
}))
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30)

const monthNumbers = once(() => {
  const names = LANGUAGES.flatMap((locale) => ['long', 'short'].map((length) => Info.months(length, { locale })))
  return new Map([['sept', 9], ...names.flatMap((year) => year.map((name, i) => [fold(name).replace('.', ''), i + 1]))])
})

// Gives undefined for no zone, and NaN for one that is not known.
function offsetOf(zone) {
  if (zone === '' || zone === 'uhr') return undefined
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? []
  return sign ? Number(`${sign}1`) * (hours * HOUR + minutes * MINUTE) : ZONE_HOURS.get(zone) * HOUR
}

function readClock([, hours, minutes = 0, seconds = 0, fraction = '0', half, bareHalf, zone]) {
  const isPm = { a: 0, p: 1 }[half ?? bareHalf]
  const hour = isPm === undefined || hours > 12 ? Number(hours) : (hours % 12) + 12 * isPm
  if (hour > 24 || minutes > 59 || seconds > 60) return { time: NaN }
  const time = hour * HOUR + minutes * MINUTE + seconds * 1000 + Math.floor(`0.${fraction}` * 1000)
  return { time, offset: offsetOf(zone.trim()) }
}

// `pair` is the day and month in an order that the date alone does not give.
function readDay(text) {
  const [, a, mark, b, c] = NUMERIC.exec(text) ?? []
  if (a?.length === 4) return { year: Number(a), month: Number(b), day: Number(c) }
  if (a) return { year: Number(c), pair: [Number(a), Number(b)], dotted: mark === '.' }
  // The last month name counts, since a weekday such as the Spanish "mar" may come first.
  const month = (text.match(/\p{L}+/gu) ?? []).map((word) => monthNumbers().get(word)).findLast(Boolean)
  const numbers = (text.match(/\d+/g) ?? []).map(Number)
  if (!month || numbers.length !== 2) return null
  const [day, year] = numbers[0] > 31 ? numbers.reverse() : numbers
  return { year, month, day }
}

function readParts(cell) {
  if (cell.length > 80) return null
  const text = fold(cell)
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) {
    return { wall: SPREADSHEET_EPOCH + Math.round((text.replace(',', '.') * DAY) / 1000) * 1000 }
  }
  if (/^1\d{9}(?:\d{3})?$/.test(text)) return { wall: Number(text.padEnd(13, '0')), offset: 0 }
  const clock = CLOCK.exec(text)
  const day = readDay((clock ? text.slice(0, clock.index) : text).replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3'))
  return day && Object.assign(day, clock ? readClock(clock) : { time: 0 })
}

const ownOrder = ({ pair: [a, b] }) => (a > 12 || a === b ? 'dmy' : b > 12 ? 'mdy' : undefined)

function wallMillis(parts, order) {
  if (parts.wall) return parts.wall
  const { pair, year } = parts
  const [day, month] = pair ? (order === 'dmy' ? pair : pair.toReversed()) : [parts.day, parts.month]
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day))
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() + parts.time : NaN
}

/** Whether the text has the shape of a date. */
export const looksLikeDate = (text) => readParts(text) !== null

/** Sets each entry's `soldAt` from its `dateText`. A time without a zone is in the event's. */
export async function readDates(entries, { event, now, answer, note }) {
  const dated = []
  const shown = new Set()
  await eachInTurns(entries, (entry) => {
    if (!entry.dateText) return
    const parts = readParts(entry.dateText)
    if (parts?.pair && parts.pair[0] !== parts.pair[1] && wallMillis(parts, ownOrder(parts))) shown.add(ownOrder(parts))
    dated.push({ entry, parts })
  })
  shown.delete(undefined)
  await eachInTurns(dated, ({ entry, parts }) => {
    const { line, dateText: value } = entry
    // Nobody writes the month first with dots.
    const likely = shown.size === 1 ? [...shown][0] : parts?.dotted ? 'dmy' : undefined
    const wall =
      parts && wallMillis(parts, parts.pair && (ownOrder(parts) ?? answer('dateOrder', likely, { line, value })))
    const offset = () => parts.offset ?? zoneOffset(wall - zoneOffset(wall, event.timeZone), event.timeZone)
    const soldAt = wall > DAY && wall < now + 2 * DAY ? wall - offset() : NaN
    if (soldAt <= now + DAY) entry.soldAt = soldAt
    else note(line, `The date ${quoted(value)} cannot be read, and is left out`)
  })
}
