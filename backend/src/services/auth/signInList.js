// Who may sign in, on a server that is limited to listed addresses.
import { isListed } from '../../config/addressList.js'
import { ApiError } from '../../utils/apiError.js'
import { INVITE_LIFETIME } from '../community/invites.js'

const NOT_LISTED = 'This server is only for its organizers and the people whom they invite. Ask them for an invite.'

async function invitersOf({ db, now }, email) {
  return db('memberships')
    .join('users', 'users.id', 'memberships.invitedBy')
    .where({ inviteEmail: email })
    .where((standing) =>
      standing
        .where({ state: 'active' })
        .orWhere((open) => open.where({ state: 'invited' }).where('invitedAt', '>', now() - INVITE_LIFETIME)),
    )
    .pluck('users.email')
}

/** Throws 401 unless there is no list, or it has this address or somebody whose invite to it stands. */
export async function assertMaySignIn(parts, email) {
  const { signInAllowed } = parts.settings
  if (signInAllowed.length === 0) return
  const vouchers = [email, ...(await invitersOf(parts, email))]
  if (!vouchers.some((address) => isListed(signInAllowed, address))) throw new ApiError(401, 'refused', NOT_LISTED)
}
