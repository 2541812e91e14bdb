// Whether the server's settings let an event mail all its attendees.
import { isListed } from '../../config/addressList.js'
import { conflict } from '../../utils/apiError.js'
import { linksReachOthers } from './personalLinks.js'

const MESSAGES = {
  SMTP_URL: 'This server cannot send mail. Whoever runs it must set SMTP_URL.',
  PUBLIC_URL: 'Links would open only on the server itself. Whoever runs it must set PUBLIC_URL to its public address.',
  BULK_MAIL_OWNERS:
    'This event may not mail its attendees. Whoever runs the server must add an Owner’s address or domain to BULK_MAIL_OWNERS.',
}

const lacking = (setting) => ({ setting, message: MESSAGES[setting] })

async function hasListedOwner(db, eventId, listed) {
  const owners = await db('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ eventId, role: 'owner', state: 'active' })
    .select('users.email')
  return owners.some(({ email }) => isListed(listed, email))
}

/** `{ setting, message }` for the first setting that stands in the way, or null. */
export async function missingSetting({ db, settings }, eventId) {
  if (!settings.smtpUrl) return lacking('SMTP_URL')
  if (!linksReachOthers(settings)) return lacking('PUBLIC_URL')
  return (await hasListedOwner(db, eventId, settings.bulkMailOwners)) ? null : lacking('BULK_MAIL_OWNERS')
}

/** Throws 409 with the message of that setting. */
export async function assertMayMail(parts, eventId) {
  const missing = await missingSetting(parts, eventId)
  if (missing) throw conflict('mail_not_set_up', missing.message)
}
