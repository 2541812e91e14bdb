// Invites: how long one lasts, how many a user may send, and telling the invitee.
import { ROLE_LABELS } from '../../../../shared/src/permissions.js'
import { DAY } from '../../../../shared/src/times.js'
import { tooOften } from '../../utils/apiError.js'

export const INVITE_LIFETIME = 7 * DAY
const INVITES_PER_DAY = 100

/** Counts one invite against the user's day. Throws 429 past the limit. */
export async function countInvite({ trx, now }, userId) {
  await trx('inviteCounts').insert({ userId, dayStart: now, sent: 0 }).onConflict('userId').merge(['userId'])
  const stored = await trx('inviteCounts').where({ userId }).forUpdate().first()
  const { dayStart, sent } = now - stored.dayStart >= DAY ? { dayStart: now, sent: 0 } : stored
  if (sent >= INVITES_PER_DAY) throw tooOften(`You can send ${INVITES_PER_DAY} invites a day. Try again tomorrow.`)
  await trx('inviteCounts')
    .where({ userId })
    .update({ dayStart, sent: sent + 1 })
}

/** Tells the invitee, and gives how: `email`, `console` or `failed`. The invite stands either way. */
export async function deliverInvite({ mailer, print, log, settings }, { inviteEmail, role }, event, inviter) {
  if (!mailer) {
    // No names here: sign-in codes share this terminal, and a name could be written to look like one.
    print(`Invite for ${inviteEmail} as ${ROLE_LABELS[role]}: it shows on their Event List when they sign in.`)
    return 'console'
  }
  try {
    await mailer.send({
      to: inviteEmail,
      subject: `Join the team of ${event.name}`,
      text: [
        `${inviter.displayName} (${inviter.email}) invites you to the team of ${event.name}, as ${ROLE_LABELS[role]}.`,
        `To accept, open Event Organizer Check and sign in as ${inviteEmail}. The invite is on your Event List.`,
        `Server address for the phone app: ${settings.publicUrl}\nIn a browser: ${settings.publicUrl}/app/`,
        `The invite expires in ${INVITE_LIFETIME / DAY} days. If you did not expect it, ignore this mail.\n`,
      ].join('\n\n'),
    })
    return 'email'
  } catch (err) {
    log.error({ err }, 'An invite could not be mailed')
    return 'failed'
  }
}
