// Picks the code that is due a verdict from what the camera sees, which is every code in view, again in every frame.
import { uniqBy } from 'es-toolkit'

// A code that has been out of view for longer is shown anew.
const GONE_MS = 2000
// A code that lay beside another must be alone this long, since they seldom leave the picture in the same frame.
const ALONE_MS = 700

/**
 * `ticketOf(text)` names the ticket that a text stands for, if any. Codes that are seen within `togetherMs` of each
 * other are in view together.
 */
export function createSightings({ ticketOf, togetherMs }) {
  const seen = new Map()
  // The code whose verdict is on the screen. It alone gets no new one.
  let held = null

  const meaningOf = ({ text }) => ticketOf(text) ?? text
  const isHeld = (code) => held !== null && meaningOf(code) === meaningOf(held)

  function inView(codes, now) {
    for (const { text, at } of seen.values()) if (now - at > GONE_MS) seen.delete(text)
    if (![...seen.values()].some(isHeld)) held = null
    for (const code of codes) seen.set(code.text, { ...seen.get(code.text), ...code, at: now })
    return [...seen.values()].filter(({ at }) => now - at <= togetherMs)
  }

  return {
    /**
     * Takes a frame's `{ text, onGoods }` codes. Gives the `text` to check, or a `doubt` that staff can clear up:
     * `several` tickets, or a `stray` barcode that is on no ticket here. Mostly it gives neither.
     */
    see(codes, now) {
      const all = inView(codes, now)
      const tickets = uniqBy(
        all.filter(({ text }) => ticketOf(text)),
        meaningOf,
      )
      const several = tickets.length > 1
      const chosen = tickets[0] ?? all.find(isHeld) ?? all.find(({ onGoods }) => !onGoods) ?? all[0]
      for (const code of all) if (several || meaningOf(code) !== meaningOf(chosen)) code.besideAt = now

      if (several) return { doubt: 'several' }
      if (!chosen || isHeld(chosen) || now - chosen.besideAt < ALONE_MS) return {}
      if (tickets.length === 0 && chosen.onGoods) return { doubt: 'stray' }
      // A poster behind the queue has had its red, and must not get another after each ticket.
      if (tickets.length === 0 && chosen.checked && 'besideAt' in chosen) return {}
      held = Object.assign(chosen, { checked: true })
      return { text: chosen.text }
    },

    /** After the camera has looked away, as for printing a badge, its last ticket may still be lying in view. */
    resume(now) {
      if (held) seen.set(held.text, { ...held, at: now - togetherMs - 1 })
    },
  }
}
