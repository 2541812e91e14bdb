// Takes the pictures in docs/images from the web build, on the demo's data.
import path from 'node:path'
import sharp from 'sharp'
import { pathOf } from '../backend/test/support/ticketPage.js'
import { showCode } from '../e2e/support/camera.js'
import { seesVerdict } from '../e2e/support/door.js'
import { startWorld } from '../e2e/support/world.js'
import { addDemoEvents } from './lib/demoEvents.js'
import { ROOT } from './lib/run.js'

const SETTLE_MS = 900
const PHONE = { deviceScaleFactor: 1.5, timezoneId: new Intl.DateTimeFormat().resolvedOptions().timeZone }

const { server, phone, stop } = await startWorld({ env: { PUBLIC_URL: 'https://events.example' } })
const owner = await server.signIn('demo@example.com', 'Demo')
const { hall, webinar } = await addDemoEvents(owner.ok.post)
const open = (client, options) => phone({ after() {} }, client, { ...PHONE, ...options })

async function picture({ page }) {
  await page.waitForTimeout(SETTLE_MS)
  return page.screenshot()
}

function saveRow(name, pictures) {
  const join = { across: pictures.length, shim: 24, background: '#CBD5E1' }
  return sharp(pictures, { join })
    .png({ palette: true, dither: 0.5 })
    .toFile(path.join(ROOT, 'docs/images', `${name}.png`))
}

async function tour({ event, waiting }) {
  const app = await open(owner)
  await app.openEvent(event.name)
  const dashboard = await picture(app)
  await app.tab('Check-in')
  const checkIn = await picture(app)
  return { app, dashboard, checkIn, ticketPage: await picture(await open(undefined, { start: pathOf(waiting[0]) })) }
}

const door = await tour(hall)
await door.app.tap('Scan')
await door.app.context.setOffline(true)
await showCode(door.app.page, hall.waiting[0].code)
await seesVerdict(door.app, 'Checked in')
const scanner = await picture(door.app)
await door.app.tap('Print badge')
await saveRow('door', [door.dashboard, door.checkIn, scanner, await picture(door.app)])
await saveRow('in-person', [door.dashboard, door.checkIn, door.ticketPage])

const online = await tour(webinar)
await saveRow('online', [online.dashboard, online.checkIn, online.ticketPage])
await stop()
