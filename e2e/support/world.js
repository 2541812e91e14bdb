// The real server and the web build in Chromium. Each phone is a browser context of its own.
import assert from 'node:assert/strict'
import path from 'node:path'
import { chromium } from 'playwright-core'
import { startTestServer } from '../../backend/test/support/server.js'
import { findBrowser } from '../../scripts/lib/browser.js'
import { installCamera } from './camera.js'
import { stored } from './stored.js'

const OUTPUT = path.join(import.meta.dirname, '../output')
const QUIET = ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update']
const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  serviceWorkers: 'block',
}

/** Starts headless Chromium, with any further command-line `args`. */
export const launchBrowser = (...args) => chromium.launch({ executablePath: findBrowser(), args: [...QUIET, ...args] })

// A session as version 0.1 stored it, which the app takes over, so that only the tests of sign-in need to type a code.
function storedSession(origin, { token, user }) {
  const localStorage = Object.entries({ 'session.token': token, 'session/user': JSON.stringify(user) })
  return { cookies: [], origins: [{ origin, localStorage: localStorage.map(([name, value]) => ({ name, value })) }] }
}

/** The steps that a user takes on this page. */
export function helpersFor(page) {
  const exactly = (name) => ({ name, exact: true })
  const button = (name) => page.getByRole('button', exactly(name))
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true })
  const labelled = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true })
  const steps = {
    page,
    button,
    text,
    labelled,
    tap: (name) => button(name).first().click(),
    tab: (name) => page.getByRole('tab', exactly(name)).click(),
    choose: (name) => page.getByRole('radio', exactly(name)).click(),
    fill: (label, value) => page.getByRole('textbox', exactly(label)).fill(value),
    back: () => page.getByLabel(/back$/i).filter({ visible: true }).first().click(),
    /** Answers the open question. */
    answer: (name) => page.getByRole('alertdialog').getByRole('button', exactly(name)).click(),
    /** Waits for a text, given whole or as a pattern. */
    sees: (words) => text(words).first().waitFor(),
    lacks: (words) => text(words).first().waitFor({ state: 'hidden' }),
    /** Waits for tiles and bars, such as `Checked in: 1`. */
    figures: (...labels) => Promise.all(labels.map((label) => labelled(label).first().waitFor())),
    async pick(label, option, query) {
      await button(new RegExp(`^${label}: `)).click()
      if (query) await page.getByRole('textbox', exactly('Search')).fill(query)
      await page.getByRole('dialog').getByRole('button', exactly(option)).click()
    },
    /** Opens an event from the Event List. */
    openEvent: (name) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) })
        .click(),
    /** Signs in by typing. Without `fill`, the address must be on the form already. */
    async signIn(server, email, { fill = true } = {}) {
      if (fill) await steps.fill('E-mail', email)
      await steps.tap('Send code')
      await steps.sees('Enter your code')
      await steps.fill('Sign-in code', await server.codeFor(email))
    },
    /** All that the app has stored, as texts by key, after storing `changes` if there are any. */
    stored: (changes) => stored(page, changes),
    /** Saves a picture in `e2e/output`. */
    async shot(name) {
      await page.waitForTimeout(process.env.SCREENSHOTS ? 700 : 0)
      await page.screenshot({ path: path.join(OUTPUT, `${name}.png`) })
    },
  }
  return steps
}

/**
 * Opens the app, signed in as `client` if there is one. `camera` is `granted` or `denied`, `alsoAllowed` lists
 * stand-in origins, and other options are Playwright's. `close()` fails on an uncaught error or a foreign request.
 */
export async function openApp(
  browser,
  url,
  client,
  { camera = 'granted', alsoAllowed = [], start = '/app/', ...options } = {},
) {
  const context = await browser.newContext({ ...PHONE, storageState: client && storedSession(url, client), ...options })
  context.setDefaultTimeout(20_000)
  await installCamera(context, camera)
  const faults = []
  const isForeign = ({ protocol, origin }) => /^(http|ws)/.test(protocol) && ![url, ...alsoAllowed].includes(origin)
  await context.route(isForeign, (route) => {
    faults.push(`Request to another host: ${route.request().url()}`)
    return route.abort()
  })
  context.on('weberror', (webError) => faults.push(webError.error().stack))
  const page = await context.newPage()
  await page.goto(new URL(start, url).href)

  return {
    ...helpersFor(page),
    context,
    async close() {
      await context.close()
      assert.deepEqual(faults, [])
    },
  }
}

/** Starts a server, with `startTestServer`'s options, and a browser. `phone(t, client, options)` opens the app. */
export async function startWorld(options) {
  const [server, browser] = await Promise.all([
    startTestServer({ webBuild: process.env.WEB_BUILD, ...options }),
    launchBrowser(),
  ])
  return {
    server,
    async phone(t, client, phoneOptions) {
      const phone = await openApp(browser, server.url, client, phoneOptions)
      t.after(phone.close)
      return phone
    },
    stop: () => browser.close().then(server.stop),
  }
}
