// Invites, roles and the rule that an Owner always remains.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { ROLES } from '../../shared/src/permissions.js'
import { DAY, toIso } from '../../shared/src/times.js'
import { assertRefused, createClient } from './support/client.js'
import { addMember, createEvent } from './support/fixtures.js'
import { startTestServer } from './support/server.js'

const server = await startTestServer()
after(server.stop)

async function newTeam() {
  const owner = await server.signIn(undefined, 'Olive')
  const event = await createEvent(owner, { endAt: toIso(server.clock.now() + 20 * DAY) })
  const members = `${event.path}/members`
  const [{ id }] = (await owner.ok.get(members)).members
  return { owner: { ...owner, memberId: id }, event, members }
}

const accept = (client, invite) => client.post(`/invites/${invite.id}/accept`)

test('an invite shows on the Event List, and only its address can accept it, once', async () => {
  const { owner, event, members } = await newTeam()
  const invite = await owner.ok.post(members, { email: ' Ada@Example.com ', role: 'admin' })
  assert.deepEqual([invite.state, invite.inviteEmail, invite.delivery], ['invited', 'ada@example.com', 'console'])
  assert.match(server.printed.at(-1), /^Invite for ada@example.com as Admin/)
  assertRefused(await accept(await server.signIn(), invite), 403, 'forbidden')

  const ada = await server.signIn('ada@example.com', 'Ada')
  assert.deepEqual((await ada.ok.get('/events')).invites, [
    { id: invite.id, eventId: event.id, eventName: event.name, role: 'admin', inviterEmail: owner.user.email },
  ])
  assert.equal((await accept(ada, invite)).body.state, 'active')
  assert.equal((await ada.ok.get(event.path)).role, 'admin')
  assert.deepEqual(
    (await ada.ok.get(members)).members.map((member) => [member.displayName, member.role]),
    [
      ['Olive', 'owner'],
      ['Ada', 'admin'],
    ],
  )
  assertRefused(await accept(ada, invite), 409, 'already_member')
  assertRefused(await owner.post(members, { email: 'ada@example.com', role: 'owner' }), 409, 'already_member')
})

test('an invite expires after 7 days, and sending it again renews it', async () => {
  const { owner, members } = await newTeam()
  const guest = await server.signIn()
  const invite = await owner.ok.post(members, { email: guest.user.email, role: 'admin' })
  server.clock.advance(7 * DAY)
  assert.equal((await owner.ok.get(members)).members[1].expired, true)
  const { invites, expiredInvites } = await guest.ok.get('/events')
  assert.deepEqual([invites, expiredInvites.map(({ id }) => id)], [[], [invite.id]])
  assertRefused(await accept(guest, invite), 409, 'invite_expired')
  const renewed = await owner.ok.post(members, { email: guest.user.email, role: 'checkin_staff' })
  assert.deepEqual([renewed.id, renewed.expired], [invite.id, false])
  assert.equal((await accept(guest, invite)).body.role, 'checkin_staff')
})

test('a change of role or a removal ends the member’s stream, and their old invite does not let them back', async () => {
  const { owner, event, members } = await newTeam()
  const admin = await addMember(server, owner, event, 'admin')
  for (const change of [(path) => owner.ok.patch(path, { role: 'checkin_staff' }), owner.ok.delete]) {
    const stream = await admin.stream(`${event.path}/stream`)
    await stream.next()
    await change(`${members}/${admin.memberId}`)
    assert.equal(await stream.next(), null)
  }
  assertRefused(await admin.get(event.path), 403, 'forbidden')
  assertRefused(await accept(admin, { id: admin.memberId }), 409, 'invite_expired')
  assertRefused(await owner.patch(`${members}/${admin.memberId}`, { role: 'admin' }), 404, 'not_found')
  await accept(admin, await owner.ok.post(members, { email: admin.user.email, role: 'admin' }))
  assert.equal((await admin.ok.get(event.path)).role, 'admin')
})

test('the last Owner cannot step down, and an invited Owner does not count', async () => {
  const { owner, members } = await newTeam()
  await owner.ok.post(members, { email: 'later@example.com', role: 'owner' })
  assertRefused(await owner.patch(`${members}/${owner.memberId}`, { role: 'admin' }), 409, 'last_owner')
  assertRefused(await owner.delete(`${members}/${owner.memberId}`), 409, 'last_owner')
  await owner.ok.patch(`${members}/${owner.memberId}`, { role: 'owner' })
})

test('two Owners who demote each other at once leave one', async () => {
  for (let round = 0; round < 5; round++) {
    const { owner, event, members } = await newTeam()
    const other = await addMember(server, owner, event, 'owner')
    const replies = await Promise.all([
      owner.patch(`${members}/${other.memberId}`, { role: 'admin' }),
      other.patch(`${members}/${owner.memberId}`, { role: 'admin' }),
    ])
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 403])
  }
})

test('whatever three Owners do to each other at once, an Owner remains', async () => {
  const person = fc.nat(2)
  const changes = fc.array(fc.tuple(person, person, fc.constantFrom(...ROLES, 'remove')), {
    minLength: 4,
    maxLength: 9,
  })
  const property = fc.asyncProperty(changes, async (steps) => {
    const { owner, event, members } = await newTeam()
    const team = [owner, await addMember(server, owner, event, 'owner'), await addMember(server, owner, event, 'owner')]
    const replies = await Promise.all(
      steps.map(([by, of, role]) => {
        const path = `${members}/${team[of].memberId}`
        return role === 'remove' ? team[by].delete(path) : team[by].patch(path, { role })
      }),
    )
    assert.ok(replies.every((reply) => reply.status < 500))
    const views = await Promise.all(team.map((member) => member.get(event.path)))
    assert.ok(views.some((view) => view.body.role === 'owner'))
  })
  await fc.assert(property, { seed: 4, numRuns: 12 })
})

test('an Owner’s open invites and sales key lapse for good when somebody else demotes them', async () => {
  const { owner, event, members } = await newTeam()
  const other = await addMember(server, owner, event, 'owner')
  const [theirs, ours] = [await server.signIn(), await server.signIn()]
  const lapsing = await other.ok.post(members, { email: theirs.user.email, role: 'owner' })
  const lasting = await owner.ok.post(members, { email: ours.user.email, role: 'admin' })
  const shop = createClient(server.url, (await other.ok.post(`${event.path}/sales-key`)).key)
  const sellNothing = () => shop.post(`${event.path}/registrations`, { registrations: [] })
  assert.equal((await sellNothing()).status, 200)

  for (const role of ['admin', 'owner']) await owner.ok.patch(`${members}/${other.memberId}`, { role })
  assertRefused(await sellNothing(), 401, 'unauthorized')
  assertRefused(await accept(theirs, lapsing), 409, 'invite_expired')
  assert.equal((await accept(ours, lasting)).status, 200)
})

test('a user sends 100 invites a day, whatever they delete', async () => {
  const { owner, event, members } = await newTeam()
  const invite = { email: 'often@example.com', role: 'admin' }
  const replies = await Promise.all(Array.from({ length: 102 }, () => owner.post(members, invite)))
  assert.equal(replies.filter((reply) => reply.status === 201).length, 100)
  await owner.ok.delete(event.path)
  const next = await createEvent(owner, { endAt: toIso(server.clock.now() + 5 * DAY) })
  assertRefused(await owner.post(`${next.path}/members`, invite), 429, 'too_often')
  server.clock.advance(DAY)
  await owner.ok.post(`${next.path}/members`, invite)
})

test('an Owner who steps down, leaves or deletes their account keeps their invites standing', async () => {
  const ways = [
    (self, path) => self.ok.patch(path, { role: 'admin' }),
    (self, path) => self.ok.delete(path),
    (self) => self.ok.delete('/me'),
  ]
  for (const stepDown of ways) {
    const { owner, event, members } = await newTeam()
    await addMember(server, owner, event, 'owner')
    const guest = await server.signIn()
    const invite = await owner.ok.post(members, { email: guest.user.email, role: 'checkin_staff' })
    await stepDown(owner, `${members}/${owner.memberId}`)
    assert.equal((await guest.ok.get('/events')).invites.length, 1)
    assert.equal((await accept(guest, invite)).body.state, 'active')
  }
})

test('withdrawing an invite never removes somebody who has accepted it', async () => {
  const { owner, event, members } = await newTeam()
  const [quick, slow] = [await addMember(server, owner, event, 'admin'), await server.signIn()]
  assertRefused(await owner.delete(`${event.path}/invites/${quick.memberId}`), 409, 'already_member')
  assert.equal((await quick.ok.get(event.path)).role, 'admin')
  const invite = await owner.ok.post(members, { email: slow.user.email, role: 'admin' })
  await owner.ok.delete(`${event.path}/invites/${invite.id}`)
  assertRefused(await accept(slow, invite), 409, 'invite_expired')
})
