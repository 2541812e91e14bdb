// The browser's barcode decoder. It answers `{ wasmUrl }` once it has loaded, and `{ frame }` with that frame's codes.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { BARCODES } from '../constants/barcodes.js'

const TYPES = Object.fromEntries(Object.entries(BARCODES).map(([type, { format }]) => [format, type]))
const PLAIN = {
  formats: Object.keys(TYPES),
  textMode: 'Plain',
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
}
// Bars held sideways, a mail in dark mode and a screen held close each cost another pass, so frames take them in turn.
const EXTRAS = ['tryRotate', 'tryInvert', 'tryDownscale']
// Only this square of the picture is read. The rest lies under the controls and the sheet.
const MIDDLE = 720

const canvas = new OffscreenCanvas(1, 1)
const context = canvas.getContext('2d', { willReadFrequently: true })
let turn = 0

async function load(wasmUrl) {
  await prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true })
}

async function read(frame) {
  const whole = [frame.displayWidth ?? frame.width, frame.displayHeight ?? frame.height]
  const [width, height] = whole.map((side) => Math.min(side, MIDDLE))
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
  context.drawImage(frame, (width - whole[0]) >> 1, (height - whole[1]) >> 1)
  frame.close()
  const options = { ...PLAIN, [EXTRAS[turn++ % EXTRAS.length]]: true }
  const found = await readBarcodes(context.getImageData(0, 0, width, height), options)
  return found.map(({ text, symbology }) => ({ text, type: TYPES[symbology] }))
}

self.onmessage = async ({ data: { wasmUrl, frame }, ports: [port] }) =>
  port.postMessage(await (frame ? read(frame) : load(wasmUrl)).catch((error) => new Error(String(error))))
