// Takes a mailing's due mails from the database and records what became of them. Several processes may do so at once.
import { chunk, clamp } from 'es-toolkit'
import { MINUTE } from '../../../../shared/src/times.js'
import { newToken } from '../../utils/secrets.js'
import { changeEvent } from '../events/events.js'
import { finishIfEmpty, loadMailing, saveMailing, SENDING } from './mailings.js'

/** How long a claimed mail is one process's alone. After a crash, another takes it up then. */
export const LEASE = MINUTE
const FIRST_RETRY = 15_000
// With the wait doubling, an address is given up after about eight hours.
const MOST_TRIES = 12
// The shortest and longest pause. A server that has said no is asked less often than one that is away.
const PAUSE_WHILE_AWAY = [1000, MINUTE]
const PAUSE_WHEN_REFUSED = [MINUTE, 30 * MINUTE]

/** Claims up to `count` of the mailing's due mails. */
export async function claimMails({ db, now }, mailingId, count) {
  const due = () => db('mails').where('dueAt', '<=', now()).where('claimedUntil', '<=', now())
  for (;;) {
    const ids = await due().where({ mailingId }).orderBy('dueAt').limit(count).pluck('id')
    if (ids.length === 0) return []
    const claim = newToken()
    const won = await due()
      .whereIn('id', ids)
      .update({ claim, claimedUntil: now() + LEASE })
    if (won > 0) return db('mails').whereIn('id', ids).where({ claim })
  }
}

const failed = ({ cause }) => ({ state: 'failed', dueAt: null, cause })
const NEXT_STATE = {
  sent: () => ({ state: 'sent', dueAt: null }),
  failed,
  deferred({ mail: { tries }, cause }, now) {
    if (tries + 1 >= MOST_TRIES) return failed({ cause })
    return { state: 'delayed', dueAt: now + FIRST_RETRY * 2 ** tries, tries: tries + 1 }
  },
  // An outage is not the address's fault, so it costs no try.
  outage: (_result, now) => ({ state: 'delayed', dueAt: now }),
}

async function settleMail({ trx, now }, mailing, result) {
  const { mail, outcome, tickets } = result
  const claimed = trx('mails').where({ id: mail.id, claim: mail.claim })
  if (outcome === 'needless') return claimed.delete()
  const next = NEXT_STATE[outcome](result, now)
  const staysStopped = mailing.state === 'stopped' && next.state === 'delayed'
  await claimed.update({ ...(!staysStopped && next), claim: null, claimedUntil: 0 })
  if (outcome !== 'sent') return
  const links = tickets.map(({ id, linkToken }) => ({ ticketId: id, linkToken, email: mail.email }))
  for (const part of chunk(links, 500)) await trx('mailedLinks').insert(part).onConflict('ticketId').merge()
}

// Each pause is as long as the trouble has lasted, so the pauses double.
function paused({ pausedAt, cause: causeBefore }, cause, now) {
  const since = cause === causeBefore ? pausedAt : now
  const pause = clamp(now - since, ...(cause === 'unreachable' ? PAUSE_WHILE_AWAY : PAUSE_WHEN_REFUSED))
  return { state: 'paused', cause, pausedAt: since, turnAt: now + pause }
}

/** Records what `deliverMail` gave for each claimed mail, lets go of it, and sets the mailing's next turn. */
export function settleMails(parts, { id, eventId }, results) {
  return changeEvent(parts, eventId, async (change) => {
    const { trx, now } = change
    const mailing = await loadMailing(trx, eventId, id)
    for (const result of results) await settleMail(change, mailing, result)
    if (mailing.state === 'stopped') return saveMailing(change, mailing, {})
    if (mailing.state === 'scheduled' || (await finishIfEmpty(change, mailing))) return
    // While some get through, the trouble is not general, and the others have their turn again at the end.
    const outage =
      !results.some(({ outcome }) => outcome === 'sent') && results.find(({ outcome }) => outcome === 'outage')
    if (outage) return saveMailing(change, mailing, paused(mailing, outage.cause, now))
    if (mailing.state === 'paused') return saveMailing(change, mailing, SENDING)
    await trx('mailings').where({ id }).update({ turnAt: now })
  })
}
