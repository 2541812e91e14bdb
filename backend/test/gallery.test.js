// Photos, likes and comments, as members and attendees see them.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { after, test } from 'node:test'
import { assertRefused } from './support/client.js'
import { addAttendee, photoForm, postPhoto } from './support/community.js'
import { addMember, createEvent } from './support/fixtures.js'
import { startTestServer } from './support/server.js'

const server = await startTestServer()
after(server.stop)
const owner = await server.signIn(undefined, 'Olive')

async function newGallery() {
  const event = await createEvent(owner)
  return {
    event,
    guest: await addAttendee(server, owner, event, { firstName: 'Ana', lastName: 'López' }),
    listFor: async (client) => (await client.ok.get(`${event.path}/photos`)).photos,
    fileCount: () => fs.readdirSync(server.photosOf(event)).length,
  }
}

test('a photo is posted, liked and commented on, and once hidden only Owners and Admins find it', async () => {
  const { event, guest, listFor } = await newGallery()
  const [admin, staff] = [
    await addMember(server, owner, event, 'admin'),
    await addMember(server, owner, event, 'checkin_staff'),
  ]
  const photo = await postPhoto(guest, event, { caption: ' Größe 王 🎉 ' })
  assert.deepEqual(
    [photo.caption, photo.uploaderKind, photo.uploaderName, photo.mine],
    ['Größe 王 🎉', 'attendee', 'Ana López', true],
  )
  assert.deepEqual(await owner.ok.put(`${photo.path}/like`), { likeCount: 1 })
  const comment = await owner.ok.post(`${photo.path}/comments`, { text: 'Lovely' })
  const seen = await guest.ok.get(photo.path)
  assert.deepEqual(
    [seen.likeCount, seen.liked, seen.comments],
    [1, false, [{ ...comment, authorName: 'Olive', mine: false }]],
  )
  const [listed] = await listFor(owner)
  assert.deepEqual([listed.liked, listed.mine, listed.commentCount], [true, false, 1])

  assert.equal((await admin.ok.patch(photo.path, { hidden: true })).hidden, true)
  for (const client of [guest, staff]) {
    assert.deepEqual(await listFor(client), [])
    const calls = [
      ...[photo.path, photo.url, photo.thumbnailUrl].map((path) => client.get(path)),
      client.put(`${photo.path}/like`),
      client.post(`${photo.path}/comments`, { text: 'Hello' }),
      client.patch(photo.path, { hidden: false }),
    ]
    for (const reply of await Promise.all(calls)) assertRefused(reply, 404, 'not_found')
  }
  assertRefused(await staff.delete(photo.path), 404, 'not_found')
  assert.equal((await admin.get(photo.url)).headers.get('content-type'), 'image/jpeg')
  await owner.ok.patch(photo.path, { hidden: false })
  assert.equal((await listFor(guest)).length, 1)
})

test('a hidden comment is neither shown nor counted, and only its author deletes one', async () => {
  const { event, guest } = await newGallery()
  const photo = await postPhoto(owner, event)
  const say = async (text) => `${photo.path}/comments/${(await guest.ok.post(`${photo.path}/comments`, { text })).id}`
  const [rude, kind] = [await say('Rude'), await say('x'.repeat(300))]
  assertRefused(await guest.post(`${photo.path}/comments`, { text: 'x'.repeat(301) }), 422, 'invalid')
  await owner.ok.patch(rude, { hidden: true })
  const other = await addAttendee(server, owner, event)
  assertRefused(await other.delete(rude), 404, 'not_found')
  assertRefused(await owner.delete(kind), 403, 'forbidden')
  assertRefused(await guest.delete(kind.replace(photo.id, (await postPhoto(owner, event)).id)), 404, 'not_found')
  await guest.ok.delete(kind)
  const { comments, commentCount } = await guest.ok.get(photo.path)
  assert.deepEqual([comments, commentCount], [[], 0])
  assert.deepEqual(
    (await owner.ok.get(photo.path)).comments.map((comment) => comment.hidden),
    [true],
  )
})

test('people delete their own photo or comment, also while it or its photo is hidden', async () => {
  const { event, guest, listFor, fileCount } = await newGallery()
  const photo = await postPhoto(guest, event)
  const say = async (text) => `${photo.path}/comments/${(await guest.ok.post(`${photo.path}/comments`, { text })).id}`
  const [hidden, underHidden] = [await say('One'), await say('Two')]
  await owner.ok.patch(hidden, { hidden: true })
  await guest.ok.delete(hidden)
  await owner.ok.patch(photo.path, { hidden: true })
  await guest.ok.delete(underHidden)
  assert.deepEqual((await owner.ok.get(photo.path)).comments, [])
  await guest.ok.delete(photo.path)
  assert.deepEqual([await listFor(owner), fileCount()], [[], 0])
})

test('a repeated Idempotency-Key makes one photo or comment, for each person, until it is deleted', async () => {
  const { event, guest, listFor } = await newGallery()
  const key = { 'Idempotency-Key': 'same' }
  const thrice = async (...call) => {
    const replies = await Promise.all([1, 2, 3].map(() => guest.post(...call, key)))
    const outcomes = replies.map(({ status, body }) => `${status} ${body.repeated}`).sort()
    assert.deepEqual(outcomes, ['200 true', '200 true', '201 undefined'])
    return replies[0].body
  }
  const photo = await thrice(`${event.path}/photos`, photoForm())
  const thread = `${event.path}/photos/${photo.id}/comments`
  const comment = await thrice(thread, { text: 'Lovley' })
  assert.equal((await guest.ok.post(thread, { text: 'Lovely' }, key)).text, 'Lovley')
  await owner.ok.post(thread, { text: 'Thanks' }, key)
  assert.deepEqual(
    (await listFor(owner)).map(({ commentCount }) => commentCount),
    [2],
  )
  await guest.ok.delete(`${thread}/${comment.id}`)
  assert.equal((await guest.ok.post(thread, { text: 'Lovely' }, key)).text, 'Lovely')
})

test('likes count each person once, however they race', async () => {
  const { event, guest } = await newGallery()
  const photo = await postPhoto(owner, event)
  const fiveTimes = (call) => Array.from({ length: 5 }, () => call(`${photo.path}/like`))
  await Promise.all([...fiveTimes(owner.ok.put), ...fiveTimes(guest.ok.put)])
  assert.equal((await guest.ok.get(photo.path)).likeCount, 2)
  assert.deepEqual(await Promise.all(fiveTimes(guest.ok.delete)), Array(5).fill({ likeCount: 1 }))
})

test('a retried upload posts once, and deleting a photo removes its files', async () => {
  const { event, guest, listFor, fileCount } = await newGallery()
  const uploadId = randomUUID()
  const tries = await Promise.all(Array.from({ length: 4 }, () => postPhoto(guest, event, { uploadId })))
  assert.deepEqual([new Set(tries.map((photo) => photo.id)).size, fileCount()], [1, 2])
  const owners = await postPhoto(owner, event, { uploadId })
  assertRefused(await owner.delete(tries[0].path), 403, 'forbidden')
  await guest.ok.delete(tries[0].path)
  assert.deepEqual([(await listFor(guest)).map((photo) => photo.id), fileCount()], [[owners.id], 2])
})

test('attendees see no e-mail address, not even one used as a name', async () => {
  const { event, guest } = await newGallery()
  const unnamed = await addAttendee(server, owner, event, { firstName: 'kim@example.com', lastName: null })
  const photo = await postPhoto(unnamed, event)
  await owner.ok.post(`${photo.path}/comments`, { text: 'Lovely' })
  const { text, body } = await guest.get(photo.path)
  assert.deepEqual([body.uploaderName, text.includes('@')], ['kim', false])
})

test('pages give each photo once, newest first, while more are posted in the same instant', async () => {
  const { event, guest } = await newGallery()
  server.clock.set(Date.now())
  const posted = []
  while (posted.length < 65) posted.unshift((await postPhoto(owner, event)).id)
  const first = await guest.ok.get(`${event.path}/photos`)
  await postPhoto(owner, event)
  const second = await guest.ok.get(`${event.path}/photos?cursor=${first.cursor}`)
  assert.deepEqual([first.more, second.more], [true, false])
  assert.deepEqual(
    [...first.photos, ...second.photos].map((photo) => photo.id),
    posted,
  )
  assertRefused(await guest.get(`${event.path}/photos?cursor=junk`), 422, 'invalid')
})
