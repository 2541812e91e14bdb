// Finds Chromium for the browser tests.
import fs from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The browser on PATH, else Playwright's own if it is installed, else undefined. */
export function findBrowser() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  )
  return [...onPath, chromium.executablePath()].find((file) => fs.existsSync(file))
}
