// Stores one event's roster as chunks that are written once, and a head that names them and holds the latest changes.
// Writing the head is the one step that counts, so a restart at any moment finds a whole roster.
import { zipObject } from 'es-toolkit'
import { z } from 'zod'
import { packTicket, TICKET_LAYOUT, ticketFrom, unpackTicket } from '@organizer/shared/ticketFields.js'
import { removeKeys } from './cacheKeys.js'
import { readStored } from './stored.js'

// Android cannot read a value back past about 2 MB, and a character may take three bytes.
const CHUNK_CHARACTERS = 150_000
const HEAD_ROWS = 100
const SPARE_ROWS = 1000
const EMPTY = { layout: TICKET_LAYOUT, chunks: [], rowCount: 0, recent: [] }
// Version 0.1 did not store its layout.
const FIRST_LAYOUT =
  'id,revision,code,altCode,tempCode,status,ticketTypeId,firstName,lastName,email,company,countryCode,source,' +
  'checkedInAt,checkedInBy,checkedInByName,checkInMethod'

const storedRows = z.custom((rows) => Array.isArray(rows) && rows.every((row) => typeof row?.[2] === 'string'))
const storedHead = z.object({
  layout: z.string().optional(),
  chunks: z.array(z.string()),
  rowCount: z.number(),
  recent: storedRows,
  progress: z.object({ cursor: z.string(), seen: z.array(z.string()).optional() }),
})

// The phone's own mark on a ticket follows the server's fields.
const rowText = (ticket) => JSON.stringify(ticket.remembered ? [...packTicket(ticket), true] : packTicket(ticket))

function readerOf(layout) {
  const names = layout.split(',')
  const unpack = layout === TICKET_LAYOUT ? unpackTicket : (row) => ticketFrom(zipObject(names, row))
  return (row) => (row[names.length] ? { ...unpack(row), remembered: true } : unpack(row))
}

function* chunkTexts(items, asText) {
  let texts = []
  let size = 0
  for (const item of items) {
    size += texts[texts.push(asText(item)) - 1].length
    if (size < CHUNK_CHARACTERS) continue
    yield `[${texts.join()}]`
    texts = []
    size = 0
  }
  if (texts.length > 0) yield `[${texts.join()}]`
}

/** The roster under `key`. Calls must not overlap. */
export function createRosterStore({ storage, key, newId }) {
  let head = EMPTY

  const removeUnusedChunks = () => {
    const used = new Set(head.chunks)
    return removeKeys(storage, (name) => name.startsWith(`${key}/`) && !used.has(name.slice(key.length + 1)))
  }

  async function withChunks(base, items, asText = String) {
    const chunks = [...base.chunks]
    for (const text of chunkTexts(items, asText)) {
      chunks.push(newId().slice(-12))
      await storage.setItem(`${key}/${chunks.at(-1)}`, text)
    }
    return { ...EMPTY, chunks, rowCount: base.rowCount + items.length }
  }

  async function clear() {
    await storage.removeItem(key)
    head = EMPTY
    await removeUnusedChunks()
  }

  // Each scan at any door writes the head, so its rows are kept as the texts that they were first turned into.
  async function writeHead(next, progress) {
    const { recent, ...others } = next
    await storage.setItem(key, `{"recent":[${recent.join()}],${JSON.stringify({ ...others, progress }).slice(1)}`)
    head = next
  }

  return {
    clear,

    /**
     * `{ tickets, progress }`, or null with no whole roster. A ticket may be there at several revisions. Tickets that
     * were stored with other fields than today's are given as they can be read, and `progress.outdated` is set.
     */
    async load() {
      const stored = await readStored(storage, key, storedHead)
      const chunks = []
      for (const name of stored?.chunks ?? []) chunks.push(await readStored(storage, `${key}/${name}`, storedRows))
      // Without one of its chunks, it could show a ticket as it was before its check-in.
      if (!stored || chunks.includes(null)) return clear().then(() => null)
      head = { layout: FIRST_LAYOUT, ...stored, recent: stored.recent.map((row) => JSON.stringify(row)) }
      await removeUnusedChunks()
      return {
        tickets: [...chunks, stored.recent].flat().map(readerOf(head.layout)),
        progress: head.layout === TICKET_LAYOUT ? stored.progress : { ...stored.progress, outdated: true },
      }
    },

    /**
     * Adds the `changed` tickets. The whole `roster` is written anew when they are null, and once outdated rows
     * outnumber it.
     */
    async save({ changed, progress, roster }) {
      if (!changed || head.layout !== TICKET_LAYOUT || head.rowCount > 2 * roster.size() + SPARE_ROWS) {
        await writeHead(await withChunks(EMPTY, roster.all(), rowText), progress)
        return removeUnusedChunks()
      }
      const recent = head.recent.concat(changed.map(rowText))
      await writeHead(recent.length > HEAD_ROWS ? await withChunks(head, recent) : { ...head, recent }, progress)
    },
  }
}
