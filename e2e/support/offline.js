// A server that can be stopped and given a new version of the web app, for tests of the service worker.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { writeServiceWorker } from '../../scripts/lib/webBuild.js'
import { startWorld } from './world.js'

const WEB_BUILD = process.env.WEB_BUILD ?? path.join(import.meta.dirname, '../../mobile/dist')

/** `startWorld` on a copy of the web build, which `release(title)` can change. */
export async function startOfflineWorld() {
  const webBuild = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-web-'))
  fs.cpSync(WEB_BUILD, webBuild, { recursive: true })
  const world = await startWorld({ webBuild, onDisk: true })
  return {
    server: world.server,

    /** Opens the app, and waits until the phone has stored all of it. */
    async phone(t, client) {
      const app = await world.phone(t, client, { serviceWorkers: 'allow' })
      await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
      return app
    },

    /** Serves a new version, which the page's title tells apart. */
    async release(title) {
      const page = path.join(webBuild, 'index.html')
      fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace(/<title>.*</, `<title>${title}<`))
      await writeServiceWorker(webBuild)
    },

    stop: () => world.stop().then(() => fs.rmSync(webBuild, { recursive: true })),
  }
}
