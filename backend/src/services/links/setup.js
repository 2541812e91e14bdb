// Whether the server's settings let an event mail all its attendees.
import { linksReachOthers } from '../door/tickets.js'

const MESSAGES = {
  SMTP_URL: 'This server cannot send mail. Whoever runs it must set SMTP_URL.',
  PUBLIC_URL: 'Links would open only on the server itself. Whoever runs it must set PUBLIC_URL to its public address.',
  BULK_MAIL_OWNERS:
    'This event may not mail its attendees. Whoever runs the server must add an Owner’s address or domain to BULK_MAIL_OWNERS.',
}

const missing = (setting) => ({ setting, message: MESSAGES[setting] })

async function hasListedOwner(db, eventId, listed) {
  const owners = await db('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ eventId, role: 'owner', state: 'active' })
    .select('users.email')
  return owners.some(({ email }) => {
    const domain = email.split('@')[1]
    return [email, domain, `@${domain}`].some((name) => listed.includes(name))
  })
}

/** `{ setting, message }` for the first setting that stands in the way, or null. */
export async function missingSetting({ db, settings }, eventId) {
  if (!settings.smtpUrl) return missing('SMTP_URL')
  if (!linksReachOthers(settings)) return missing('PUBLIC_URL')
  return (await hasListedOwner(db, eventId, settings.bulkMailOwners)) ? null : missing('BULK_MAIL_OWNERS')
}
