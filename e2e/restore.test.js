// Two doors in Chromium while their server is restored from a backup.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { takeBackup } from '../backend/test/support/backup.js'
import { eventually } from '../backend/test/support/eventually.js'
import { createEvent, sell } from '../backend/test/support/fixtures.js'
import { showCode } from './support/camera.js'
import { openCheckIn, openScanner, seesVerdict } from './support/door.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)
const RESTORED = 'The server was restored from a backup'

test('a door says what the restored server lacks, until the phone that scanned it is opened again', async (t) => {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const [ticket] = await sell(owner, event, 3)
  const restore = await takeBackup(server)
  const present = async () => (await owner.ok.get(`${event.path}/figures`)).attendance.checkedIn
  const [scanning, other] = [await phone(t, owner), await phone(t, owner, { viewport: { width: 320, height: 640 } })]
  await openScanner(scanning, event, 3)
  await openCheckIn(other, event, 3)
  await showCode(scanning.page, ticket.code)
  await seesVerdict(scanning, 'Checked in')
  await eventually(async () => {
    assert.ok(Object.keys(await scanning.stored()).some((key) => key.startsWith('sent/')))
    assert.match(Object.values(await other.stored()).join(), /"Olga","scan"/)
  })

  await scanning.page.goto('about:blank')
  await restore()
  await other.sees(RESTORED)
  await other.shot('check-in-restored')
  assert.equal(await present(), 0)

  // The Event List is enough.
  await scanning.page.goto(`${server.url}/app/`)
  await other.lacks(RESTORED)
  assert.equal(await present(), 1)
})
