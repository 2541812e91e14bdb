// An event's team: listing, inviting, accepting, changing roles and removing.
import { pick, sortBy } from 'es-toolkit'
import { v7 as newId } from 'uuid'
import { inviteSchema, roleSchema } from '../../../shared/src/schemas/team.js'
import { toIso } from '../../../shared/src/times.js'
import { assertOpen, changeEvent } from '../services/events/events.js'
import { deliverInvite } from '../services/community/inviteMails.js'
import { countInvite, hasExpired, INVITE_LIFETIME } from '../services/community/invites.js'
import { changeAsMember } from '../services/community/members.js'
import { isLastOwner, isOwner, lapseOwnerGrants } from '../services/community/team.js'
import { lockUser } from '../services/account/users.js'
import { conflict, forbidden, notFound, validate } from '../utils/apiError.js'

const STATES = ['active', 'invited', 'removed']
const LAST_OWNER = 'An event needs at least one Owner. Make another member an Owner first.'
const ALREADY_MEMBER = 'This person is already on the team'
const ACCEPTED_MEANWHILE = 'This invite has been accepted, so the person stays on the team'

const withNames = (db) =>
  db('memberships').leftJoin('users', 'users.id', 'memberships.userId').select('memberships.*', 'displayName')

function presentMembership(row, now) {
  return {
    ...pick(row, ['id', 'eventId', 'userId', 'inviteEmail', 'displayName', 'role', 'state', 'invitedBy']),
    invitedAt: toIso(row.invitedAt),
    expiresAt: row.state === 'invited' ? toIso(row.invitedAt + INVITE_LIFETIME) : null,
    expired: hasExpired(row, now),
  }
}

// The new revision makes open streams check their roles again.
async function save({ trx, now, mark }, id, fields) {
  await trx('memberships').where({ id }).update(fields)
  mark('team')
  return presentMembership(await withNames(trx).where('memberships.id', id).first(), now)
}

const changeTeam = (req, work) =>
  changeAsMember(req.app.locals, { eventId: req.event.id, userId: req.user.id }, 'manageTeam', work)

function changeMembership(req, fields, { onlyInvite = false } = {}) {
  return changeTeam(req, async (change) => {
    const { trx, event, now } = change
    const stored = await trx('memberships').where({ id: req.params.memberId, eventId: event.id }).first()
    if (!stored || stored.state === 'removed') throw notFound('Member')
    assertOpen(event, now)
    if (onlyInvite && stored.state === 'active') throw conflict('already_member', ACCEPTED_MEANWHILE)
    if (isOwner(stored) && !isOwner({ ...stored, ...fields })) {
      if (await isLastOwner(trx, stored)) throw conflict('last_owner', LAST_OWNER)
      await lapseOwnerGrants(change, stored.userId, { steppedDown: stored.userId === req.user.id })
    }
    // Whoever changes an open invite now vouches for it, so it lapses with them.
    return save(change, stored.id, stored.state === 'invited' ? { ...fields, invitedBy: req.user.id } : fields)
  })
}

/** Active members, then invited, then removed ones, and the address at which people sign in. */
export async function list(req, res) {
  const { db, now, settings } = req.app.locals
  const rows = await withNames(db).where({ eventId: req.event.id }).orderBy('memberships.id')
  const members = sortBy(rows, [(row) => STATES.indexOf(row.state)]).map((row) => presentMembership(row, now()))
  res.json({ members, appUrl: `${settings.publicUrl}/app/` })
}

/** Invites an address. An earlier invite to it is renewed and sent again. */
export async function invite(req, res) {
  const { email, role } = validate(inviteSchema, req.body)
  const membership = await changeTeam(req, async (change) => {
    const { trx, event, now } = change
    assertOpen(event, now)
    const invitee = { inviteEmail: email, eventId: event.id }
    const stored = await trx('memberships').where(invitee).first()
    if (stored?.state === 'active') throw conflict('already_member', ALREADY_MEMBER, { email: ALREADY_MEMBER })
    await countInvite(change, req.user.id)
    const id = stored?.id ?? newId()
    const fields = { role, state: 'invited', invitedAt: now, invitedBy: req.user.id }
    if (!stored) await trx('memberships').insert({ id, ...invitee, ...fields })
    return save(change, id, fields)
  })
  const delivery = await deliverInvite(req.app.locals, membership, req.event, req.user)
  res.status(201).json({ ...membership, delivery })
}

/** Makes the caller a member, if the invite is to their address and still open. */
export async function accept(req, res) {
  const parts = req.app.locals
  async function loadInvite(db) {
    const row = await db('memberships').where({ id: req.params.memberId }).first()
    if (!row) throw notFound('Invite')
    if (row.inviteEmail !== req.user.email) throw forbidden('Sign in with the e-mail address that was invited')
    return row
  }
  const { eventId } = await loadInvite(parts.db)
  const membership = await changeEvent(parts, eventId, async (change) => {
    const stored = await loadInvite(change.trx)
    if (stored.state === 'active') throw conflict('already_member', 'You are already on this team')
    if (stored.state === 'removed' || hasExpired(stored, change.now))
      throw conflict('invite_expired', 'This invite has expired or was withdrawn. Ask an Owner to send it again.')
    assertOpen(change.event, change.now)
    await lockUser(change.trx, req.user.id)
    return save(change, stored.id, { state: 'active', userId: req.user.id })
  })
  res.json(membership)
}

/** Changes the role of a member or an invite. */
export async function changeRole(req, res) {
  res.json(await changeMembership(req, validate(roleSchema, req.body)))
}

/** Removes a member, or withdraws an invite. */
export async function remove(req, res) {
  await changeMembership(req, { state: 'removed' })
  res.sendStatus(204)
}

/** Withdraws an invite, unless it has been accepted. */
export async function withdraw(req, res) {
  await changeMembership(req, { state: 'removed' }, { onlyInvite: true })
  res.sendStatus(204)
}
