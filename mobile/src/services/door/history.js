// What this phone did lately: its settled operations and its amber and red scans, newest first.
import { uniqBy } from 'es-toolkit'

const KEPT_ROWS = 200
const SAVE_DELAY_MS = 500

/** The history. It is a record for people to read, so it is stored a moment later and never holds up a scan. */
export function createHistory(cache) {
  let rows = []
  let timer = null

  function save() {
    timer = null
    cache.saveHistory(rows).catch(() => {})
  }

  return {
    all: () => rows,

    async load() {
      rows = (await cache.loadHistory()) ?? []
    },

    /** Adds rows `{ id, type, at, outcome, name, code, offline, link }`, given oldest first. */
    add(added) {
      rows = uniqBy([...added].reverse().concat(rows), (row) => row.id).slice(0, KEPT_ROWS)
      timer ??= setTimeout(save, SAVE_DELAY_MS)
    },

    clear() {
      rows = []
      timer ??= setTimeout(save, SAVE_DELAY_MS)
    },

    stop: () => clearTimeout(timer),
  }
}

/** The history row of a queue entry. */
export function historyRow({ operation, name, offline }, outcome) {
  const { id, type, at, code, tempCode, printResult } = operation
  return {
    id,
    type,
    at,
    name,
    offline,
    code: code ?? tempCode,
    outcome: printResult === 'failed' ? 'print_failed' : outcome,
  }
}
