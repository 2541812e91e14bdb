// Steps at the door that several browser tests take.
import assert from 'node:assert/strict'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { eventually } from '../../backend/test/support/eventually.js'

/** Opens an event's Check-in tab, and waits until the phone has its list of `size` tickets. */
export async function openCheckIn(app, event, size) {
  await app.openEvent(event.name)
  await app.tab('Check-in')
  await app.page.getByRole('radio', { name: `All ${size.toLocaleString('en-GB')}`, exact: true }).waitFor()
  await app.lacks('Downloading the list')
}

/** Opens the scanner, with the list on the phone. */
export async function openScanner(app, event, size) {
  await openCheckIn(app, event, size)
  await app.tap('Scan')
  await app.sees('Ready for the next ticket')
}

// Playwright takes an element for visible even if its parents clip all of it.
const heightInView = (element) =>
  new Promise((resolve) => new IntersectionObserver(([seen]) => resolve(seen.intersectionRect.height)).observe(element))

/** Waits for a verdict that holds all these texts and is in view, and gives its locator. */
export async function seesVerdict(app, ...texts) {
  const verdict = texts.reduce((found, text) => found.filter({ has: app.text(text) }), app.page.getByRole('status'))
  await verdict.waitFor()
  await eventually(async () => assert.ok((await verdict.evaluate(heightInView)) >= 80, 'The verdict is cut off'))
  return verdict
}

/** Fills the walk-in form's names and e-mail, and its country if there is one. */
export async function fillWalkIn(app, { firstName, lastName = 'Walker', email = `${firstName}@example.com`, country }) {
  await app.fill('First name', firstName)
  await app.fill('Last name', lastName)
  await app.fill('E-mail', email)
  if (country) await app.pick('Country', country, country.slice(0, 5))
}

/** Replaces the print dialog. Gives the pages that reach it; while `jam` is set, printing fails with it. */
export async function installPrinter(app) {
  const printer = { pages: [], jam: (message) => app.page.evaluate((text) => (window.printerJam = text), message) }
  await app.context.exposeFunction('takePrintedPage', (html) => printer.pages.push(html))
  await app.context.addInitScript(() => {
    window.print = () => {
      if (window.parent.printerJam) throw new Error(window.parent.printerJam)
      window.parent.takePrintedPage(window.frameElement.srcdoc)
    }
  })
  await app.page.reload()
  return printer
}

/** The text of the QR code in a PNG picture, by a decoder other than the app's. */
export async function decodeQr(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}
