// What the door did to one ticket, as its log tells it.
import { groupBy } from 'es-toolkit'
import { toIso } from '../../../../shared/src/times.js'
import { nameLookup } from '../account/memberNames.js'
import { earliest } from './rules.js'

/** The ticket's check-ins and undos as `history`, and its `prints`, each oldest first. */
export async function loadHistory(db, ticketId) {
  const entries = await db('operations').where({ ticketId }).orderBy(['at', 'sequence'])
  const withAction = (...actions) => entries.filter((entry) => actions.includes(entry.action))
  // One check-in counts among those that stand, and one did among those that each undo voided.
  const rounds = groupBy(withAction('check_in'), (entry) => entry.undoneBy ?? 'standing')
  const counting = new Set(Object.values(rounds).map(earliest))
  const moves = withAction('check_in', 'undo')
  const lastUndo = moves.findLastIndex((entry) => entry.action === 'undo')
  const nameOf = await nameLookup(
    db,
    entries.map((entry) => entry.byUserId),
  )
  return {
    history: moves.map((entry, index) => ({
      id: entry.id,
      action: entry.action,
      at: toIso(entry.at),
      byName: nameOf(entry.byUserId),
      deviceId: entry.deviceId,
      method: entry.method,
      duplicate: entry.action === 'check_in' && !counting.has(entry),
      undone: entry.undoneBy !== null,
      survivedUndo: entry.action === 'check_in' && entry.undoneBy === null && index < lastUndo,
    })),
    prints: withAction('print').map((entry) => ({ id: entry.id, at: toIso(entry.at), result: entry.printResult })),
  }
}
