// Lists sent and read back through the API.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import { importQuery } from '../../../shared/src/lists.js'
import { fullName } from '../../../shared/src/text.js'
import { createEvent, fullRoster } from './fixtures.js'

/** The bytes of a list in `examples`. */
export const example = (name) => fs.readFileSync(new URL(`../../../examples/${name}`, import.meta.url))

const fileOf = (list) => (Array.isArray(list) ? list.join('\n') : list)

/** A new event with calls for its lists, each of which is text, bytes or an array of lines. */
export async function listEvent(owner, fields) {
  const event = await createEvent(owner, fields)
  const request = (list, options = {}) => [
    `${event.path}/imports?${importQuery(options)}`,
    fileOf(list),
    { 'Content-Type': 'text/csv' },
  ]
  const detail = ({ id }) => owner.ok.get(`${event.path}/tickets/${id}`)
  const tickets = async () =>
    Promise.all((await fullRoster(owner, event)).sort((a, b) => (a.id < b.id ? -1 : 1)).map(detail))
  return {
    ...event,
    post: (list, options, client = owner) => client.post(...request(list, options)),
    load: (list, options, client = owner) => client.ok.post(...request(list, options)),
    figures: () => owner.ok.get(`${event.path}/figures`),
    /** The tickets in full, oldest first. */
    tickets,
    values: async (field) => (await tickets()).map((ticket) => ticket[field]),
    validNames: async () => (await tickets()).filter(({ status }) => status === 'valid').map(fullName),
  }
}

/** Gives `afterLists(...lists)`, which imports them in turn into a new event. The last must change nothing a second time. */
export const listsInTurn =
  (owner) =>
  async (...lists) => {
    const event = await listEvent(owner)
    let reply
    for (const list of lists) reply = await event.load(list)
    assert.deepEqual(counts(await event.load(lists.at(-1))).slice(0, 2), [0, 0], lists.at(-1))
    return { event, reply, valid: await event.validNames() }
  }

/** The numbers of the lines that a reply has notes on. */
export const noted = ({ notes }) => notes.map(({ line }) => line)

/** The kinds of a reply's warnings. */
export const warned = ({ warnings }) => warnings.map(({ kind }) => kind)

/** A reply's counts as `[added, updated, unchanged]`. */
export const counts = ({ added, updated, unchanged }) => [added, updated, unchanged]

/** The numbers of a reply's skipped lines. */
export const skippedLines = ({ skipped }) => skipped.map(({ line }) => line)
