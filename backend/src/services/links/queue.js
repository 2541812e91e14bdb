// Takes due mails from the database and records what became of them. Several processes may do so at once.
import { chunk, groupBy } from 'es-toolkit'
import { MINUTE } from '../../../../shared/src/times.js'
import { newToken } from '../../utils/secrets.js'
import { changeEvent } from '../events/events.js'

/** How long a claimed mail is one process's alone. After a crash, another takes it up then. */
export const LEASE = MINUTE
const FIRST_RETRY = 15_000
// With the wait doubling, an address is given up after about eight hours.
const MOST_TRIES = 12

/** Claims up to `count` due mails, and gives them with their mailing's `note`. */
export async function claimMails({ db, now }, count) {
  const due = () => db('linkMails').where('dueAt', '<=', now()).where('claimedUntil', '<=', now())
  for (;;) {
    const ids = await due().orderBy('dueAt').limit(count).pluck('id')
    if (ids.length === 0) return []
    const claim = newToken()
    const won = await due()
      .whereIn('id', ids)
      .update({ claim, claimedUntil: now() + LEASE })
    if (won === 0) continue
    return db('linkMails')
      .join('linkMailings', 'linkMailings.id', 'linkMails.mailingId')
      .whereIn('linkMails.id', ids)
      .where({ claim })
      .select('linkMails.*', 'note')
  }
}

const FAILED = { state: 'failed', dueAt: null }
const NEXT_STATE = {
  sent: () => ({ state: 'sent', dueAt: null }),
  failed: () => FAILED,
  deferred: ({ tries }, now) =>
    tries + 1 < MOST_TRIES ? { state: 'delayed', dueAt: now + FIRST_RETRY * 2 ** tries, tries: tries + 1 } : FAILED,
  // An outage is not the address's fault, so it costs no try.
  outage: (_mail, now) => ({ state: 'delayed', dueAt: now }),
}

async function settle(trx, { mail, outcome, tickets }, now) {
  const claimed = () => trx('linkMails').where({ id: mail.id, claim: mail.claim })
  // A mail that a newer mailing queued meanwhile stays queued.
  const unchanged = claimed().where({ mailingId: mail.mailingId })
  await (outcome === 'needless' ? unchanged.delete() : unchanged.update(NEXT_STATE[outcome](mail, now)))
  await claimed().update({ claim: null, claimedUntil: 0 })
  if (outcome !== 'sent') return
  const links = tickets.map(({ id, linkToken }) => ({ ticketId: id, linkToken, email: mail.email }))
  for (const part of chunk(links, 500)) await trx('mailedLinks').insert(part).onConflict('ticketId').merge()
}

/** Records `{ mail, outcome, tickets }` for each claimed mail and lets go of it. */
export async function settleMails(parts, results) {
  const byEvent = groupBy(results, ({ mail }) => mail.eventId)
  // Holding the event keeps this from deadlocking with a mailing that is being queued.
  for (const [eventId, own] of Object.entries(byEvent)) {
    await changeEvent(parts, eventId, async ({ trx, now }) => {
      for (const result of own) await settle(trx, result, now)
    })
  }
}
