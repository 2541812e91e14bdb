// How far mails have come: for each mailing, and for the event's addresses as a whole.
import { groupBy, pick } from 'es-toolkit'
import { toIso } from '../../../../shared/src/times.js'
import { whyOutdated } from './mailings.js'
import { ticketsOfAddress } from './recipients.js'

const FAILURES_SHOWN = 20

const CAUSES = {
  quota: 'The mail server’s sending quota is used up.',
  sender: 'The mail server refuses the sender’s address. Whoever runs this server must check MAIL_FROM.',
  login: 'The mail server refuses the login. Whoever runs this server must check SMTP_URL.',
  unreachable: 'The mail server cannot be reached.',
  asked: 'A team member stopped it.',
  changed: 'It was taken back, since the event’s time or place changed.',
  too_late: 'The event was over before it could go.',
  ended: 'The event has ended.',
  not_set_up: 'This event may no longer mail its attendees.',
}

function countsOf(rows = []) {
  const count = (state) => rows.find((row) => row.state === state)?.mails ?? 0
  const [delayed, sent, failed] = ['delayed', 'sent', 'failed'].map(count)
  return { waiting: count('waiting') + delayed, delayed, sent, failed }
}

async function presentMailing({ db, now }, event, mailing, rows) {
  const counts = countsOf(rows)
  const total = rows.reduce((sum, row) => sum + row.mails, 0)
  const failures = db('mails').where({ mailingId: mailing.id, state: 'failed' }).limit(FAILURES_SHOWN)
  return {
    ...pick(mailing, ['id', 'kind', 'note', 'ticketId', 'cause']),
    to: mailing.audience,
    sendAt: toIso(mailing.sendAt),
    state: mailing.state === 'scheduled' && mailing.turnAt <= now() ? 'sending' : mailing.state,
    message: CAUSES[mailing.cause] ?? null,
    outdated: whyOutdated(mailing, event, now()) !== null,
    ...counts,
    stopped: total - counts.waiting - counts.sent - counts.failed,
    total,
    failures: counts.failed > 0 ? await failures.select('email', 'cause') : [],
  }
}

/** Rows of `mailings` as the API gives them, each with its own counts. */
export async function presentMailings(parts, event, mailings) {
  const ids = mailings.map(({ id }) => id)
  const counts = parts.db('mails').whereIn('mailingId', ids).groupBy('mailingId', 'state').count({ mails: '*' })
  const rowsOf = groupBy(await counts.select('mailingId', 'state'), (row) => row.mailingId)
  return Promise.all(mailings.map((mailing) => presentMailing(parts, event, mailing, rowsOf[mailing.id] ?? [])))
}

/** The event's addresses, counted by the state of their latest mail. */
export async function addressProgress({ db, surveyOf }, eventId) {
  const lastIds = db('mails').where({ eventId }).whereNot({ state: 'stopped' }).groupBy('email').max('id')
  // A mistyped address stops counting as failed once no ticket has it.
  const stillHeld = ticketsOfAddress(db, eventId, db.ref('mails.email'))
  const latest = () =>
    db('mails')
      .whereIn('id', lastIds)
      .where((mail) => mail.whereNot({ state: 'failed' }).orWhereExists(stillHeld))
  const counts = countsOf(await latest().groupBy('state').select('state').count({ mails: '*' }))
  const { audiences, withoutEmail } = await surveyOf(eventId)
  const failures = latest().where({ state: 'failed' }).limit(FAILURES_SHOWN)
  const failedAddresses = counts.failed > 0 ? await failures.pluck('email') : []
  return { ...counts, addresses: audiences.all, unsent: audiences.unsent, withoutEmail, failedAddresses }
}
