// Tells somebody of their invite. An address is mailed only a few times a day, whoever asks.
import { ROLE_LABELS } from '../../../../shared/src/permissions.js'
import { DAY } from '../../../../shared/src/times.js'
import { deleteByKey } from '../../db/bulk.js'
import { digest } from '../../utils/secrets.js'
import { INVITE_LIFETIME } from './invites.js'

const MAILS_PER_DAY = 5

// Replaces the times of the address's mails in the last 24 hours by what `change` gives, and gives the earlier ones.
async function changeTimes({ db, now }, address, change) {
  const at = now()
  const addressHash = digest(address)
  await deleteByKey(() => db('inviteMails').where('lastAt', '<', at - DAY), 'addressHash')
  return db.transaction(async (trx) => {
    // A second request waits here for the first one's transaction.
    await trx('inviteMails')
      .insert({ addressHash, times: '[]', lastAt: at })
      .onConflict('addressHash')
      .merge(['lastAt'])
    const row = () => trx('inviteMails').where({ addressHash })
    const times = JSON.parse((await row().forUpdate().first()).times).filter((time) => time > at - DAY)
    await row().update({ times: JSON.stringify(change(times, at)) })
    return times
  })
}

function inviteMail({ publicUrl }, { inviteEmail, role }, event, inviter) {
  const signIn = `app/sign-in?email=${encodeURIComponent(inviteEmail)}`
  return {
    to: inviteEmail,
    subject: `Join the team of ${event.name}`,
    text: [
      `${inviter.displayName} (${inviter.email}) invites you to the team of ${event.name}, as ${ROLE_LABELS[role]}.`,
      `To accept, open this link on your phone and sign in. There is nothing to install.\n${publicUrl}/${signIn}`,
      `If you have the Event Organizer Check app, its server address is ${publicUrl}, and this link opens it:\neventorganizercheck://${signIn}&server=${encodeURIComponent(publicUrl)}`,
      `The invite expires in ${INVITE_LIFETIME / DAY} days. If you did not expect it, ignore this mail.\n`,
    ].join('\n\n'),
  }
}

/** Tells the invitee, and gives how: `email`, `console`, `limited` or `failed`. The invite stands either way. */
export async function deliverInvite(parts, invite, event, inviter) {
  const { mailer, print, log, settings } = parts
  const { inviteEmail, role } = invite
  if (!mailer) {
    // No names here: sign-in codes share this terminal, and a name could be written to look like one.
    print(`Invite for ${inviteEmail} as ${ROLE_LABELS[role]}: it shows on their Event List when they sign in.`)
    return 'console'
  }
  const earlier = await changeTimes(parts, inviteEmail, (times, at) => [...times, at].slice(0, MAILS_PER_DAY))
  if (earlier.length >= MAILS_PER_DAY) return 'limited'
  try {
    await mailer.send(inviteMail(settings, invite, event, inviter))
    return 'email'
  } catch (err) {
    log.error({ err }, 'An invite could not be mailed')
    await changeTimes(parts, inviteEmail, (times) => times.slice(0, -1))
    return 'failed'
  }
}
