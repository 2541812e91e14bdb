// The queue of mails under restarts, outages, a second sender and changes while it waits.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import net from 'node:net'
import { test } from 'node:test'
import { HOUR, MINUTE } from '../../shared/src/times.js'
import { startMailWorker } from '../src/services/links/mailWorker.js'
import { claimMails } from '../src/services/links/mailQueue.js'
import { eventually } from './support/eventually.js'
import { createHold, recipients, startMailing } from './support/mailing.js'
import { ONLINE } from './support/ticketPage.js'

const addressesOf = (tickets) => tickets.map((ticket) => ticket.email).sort()

// Stands before the SMTP server. It drops connections while `down`, and makes every refusal a temporary one.
function createRelay(t) {
  const relay = { down: false }
  relay.via = async (url) => {
    const server = net.createServer((client) => {
      if (relay.down) return client.destroy()
      const smtp = net.connect(new URL(url).port, '127.0.0.1')
      for (const socket of [client, smtp]) socket.on('error', () => {})
      client.pipe(smtp)
      smtp.on('data', (reply) => client.write(String(reply).replace(/^550/gm, '451'))).on('close', () => client.end())
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    t.after(() => server.close())
    return `smtp://127.0.0.1:${server.address().port}`
  }
  return relay
}

test('mailing carries on after a restart, and sign-in codes pass it meanwhile', async (t) => {
  const hold = createHold()
  const { server, tickets, ask, mails, finished } = await startMailing(t, 20, { smtpOptions: hold, onDisk: true })
  assert.equal((await ask('all', 'Bring a coat')).waiting, 20)
  await hold.untilFull()
  await server.signIn()
  assert.equal(mails().length, 0)

  const restarted = server.restart()
  hold.release()
  await restarted
  assert.equal((await finished()).sent, 20)
  assert.deepEqual(recipients(mails()), addressesOf(tickets))
  assert.ok(mails().every((mail) => mail.text.includes('Bring a coat')))
})

test('a mail that goes again, since its answer never came, has the same Message-ID', async (t) => {
  const hold = createHold()
  const { server, ask, wait, mails, finished } = await startMailing(t, 4, { smtpOptions: hold, onDisk: true })
  await ask('all')
  await hold.untilFull()
  await server.restart(hold.release)
  wait(MINUTE)
  assert.equal((await finished()).sent, 4)
  const ids = mails().map(({ to, headers }) => `${to} ${headers.get('message-id')}`)
  assert.deepEqual([ids.length, new Set(ids).size], [8, 4])
})

test('two senders on one database never send the same mail', async (t) => {
  const { server, tickets, ask, mails, finished } = await startMailing(t, 120)
  await ask('all')
  const second = startMailWorker(server.app.locals)
  await finished()
  await second.stop()
  assert.deepEqual(recipients(mails()), addressesOf(tickets))
})

test('mails claimed by a sender that died go out when its lease ends', async (t) => {
  const hold = createHold()
  const { server, tickets, ask, progress, mails, finished } = await startMailing(t, 10, { smtpOptions: hold })
  const { mailing } = await ask('all')
  await hold.untilFull()
  await claimMails(server.app.locals, mailing.id, 3)
  hold.release()
  await eventually(async () => assert.equal((await progress()).sent, 7))
  assert.equal(mails().length, 7)
  server.clock.advance(MINUTE)
  await finished()
  assert.deepEqual(recipients(mails()), addressesOf(tickets))
})

test('a waiting mail follows a cancelled ticket, a replaced link and a switch of format', async (t) => {
  const hold = createHold()
  const { owner, event, tickets, ask, mails, finished } = await startMailing(t, 6, { smtpOptions: hold })
  await ask('unsent')
  await hold.untilFull()
  const [cancelled, replaced] = tickets.filter((ticket) => !recipients(hold.held).includes(ticket.email))
  const underWay = tickets.find((ticket) => ticket.email === hold.held[0].to)
  await owner.ok.post(`${event.path}/tickets/${cancelled.id}/cancel`)
  await owner.ok.post(`${event.path}/tickets/${underWay.id}/link`)
  const { link } = await owner.ok.post(`${event.path}/tickets/${replaced.id}/link`)
  await owner.ok.patch(event.path, ONLINE)
  hold.release()

  const { sent, failed, unsent } = await finished()
  assert.deepEqual({ sent, failed, unsent }, { sent: 5, failed: 0, unsent: 1 })
  assert.ok(!recipients(mails()).includes(cancelled.email))
  const { text } = mails().find((mail) => mail.to === replaced.email)
  assert.ok(text.includes(link) && text.includes('press Join'))
})

test('a new note to everyone also reaches those whose last mail was just going out', async (t) => {
  const hold = createHold()
  const { tickets, ask, mails, finished } = await startMailing(t, 6, { smtpOptions: hold })
  await ask('all', 'Room 1')
  await hold.untilFull()
  await ask('all', 'Room 2')
  hold.release()
  await finished()
  assert.deepEqual(recipients(mails().filter((mail) => mail.text.includes('Room 2'))), addressesOf(tickets))
  assert.equal(mails().length, 12)
})

test('an outage delays the queue and fails nobody', async (t) => {
  const relay = createRelay(t)
  const { tickets, start, reaches, wait, mails, finished } = await startMailing(t, 40, { via: relay.via })
  relay.down = true
  await reaches(await start({ to: 'all' }), { state: 'paused', cause: 'unreachable', waiting: 40, failed: 0 })
  relay.down = false
  wait(MINUTE)
  assert.equal((await finished()).sent, 40)
  assert.deepEqual(recipients(mails()), addressesOf(tickets))
})

test('an address that is put off holds up no other, and is tried again later', async (t) => {
  const busy = new Set(['busy@guests.example'])
  const options = { via: createRelay(t).via, smtpOptions: { refuses: (address) => busy.has(address) } }
  const list = [{ email: 'busy@guests.example' }, ...Array(9).fill({})]
  const { server, ask, progress, finished } = await startMailing(t, list, options)
  await ask('all')
  await eventually(async () => {
    const { sent, delayed, failed } = await progress()
    assert.deepEqual({ sent, delayed, failed }, { sent: 9, delayed: 1, failed: 0 })
  })
  busy.clear()
  server.clock.advance(HOUR)
  assert.equal((await finished()).sent, 10)
})
