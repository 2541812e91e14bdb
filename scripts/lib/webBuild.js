// Turns Expo's web export into an app that installs, starts offline and is sent small.
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'
import sharp from 'sharp'
import { generateSW } from 'workbox-build'
import { HASHED_NAME } from '../../backend/src/routes/webApp.js'
import { ROOT } from './run.js'

const ICON_SIZES = [192, 512]
const LARGEST_FILE_BYTES = 10_000_000
// The server's bare address, and all under `/app`. Ticket pages and the API are left to the network.
const APP_ADDRESS = /^\/(app(\/.*)?)?(\?.*)?$/
const COMPRESSIBLE = /\.(js|ttf|wasm)$/
// Brotli's best level is slow, so only what the first screen waits for gets it.
const NEEDED_FIRST = /(index-\w+\.js|\.ttf)$/

function writeIcon(folder, size) {
  return sharp(path.join(ROOT, 'mobile/assets/icon.png'))
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(folder, `icon-${size}.png`))
}

async function compress(file) {
  const bytes = await fs.readFile(file)
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: NEEDED_FIRST.test(file) ? 11 : 7 }
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes))
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }))
}

/** Writes `sw.js`, which keeps every file of the build on the phone and answers each screen's address with the page. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz}', 'metadata.json'],
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [APP_ADDRESS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  })
  if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(' ')}`)
}

/** Adds the icons, the service worker and compressed copies to the export in `folder`. */
export async function finishWebBuild(folder) {
  await Promise.all(ICON_SIZES.map((size) => writeIcon(folder, size)))
  const names = (await fs.readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name))
  await Promise.all([writeServiceWorker(folder), ...names.map((name) => compress(path.join(folder, name)))])
}
