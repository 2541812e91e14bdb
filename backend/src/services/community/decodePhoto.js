// Checks an upload and decodes it, within a bound on memory however many come at once.
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import pLimit from 'p-limit'
import sharp from 'sharp'
import { PHOTO_EDGE } from '../../../../shared/src/schemas/gallery.js'
import { invalidField } from '../../utils/apiError.js'
import { shrinkPhoto } from './shrinkPhoto.js'

const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/
const MEGAPIXELS = 65
// For an image that is held whole. Shrinking one also takes memory by its width.
const HELD = { megabytes: 80, edge: 10_000 }
const SMALL_BYTES = 2e6

const inTurn = pLimit(1)

function refuse(message = 'This file is not a complete JPEG or PNG photo') {
  throw invalidField('photo', message)
}

async function readHeader(file) {
  // Checked first, so that an upload reaches no other format's parser.
  const start = await buffer(createReadStream(file, { end: 7 }))
  if (!JPEG_OR_PNG.test(start.toString('hex'))) refuse()
  return sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => refuse())
}

// Only a plain JPEG is shrunk while it is read. A progressive one is held at 2 bytes a value.
function heldBytesPerPixel({ format, isProgressive, channels, depth }) {
  if (format === 'jpeg') return isProgressive ? channels * 2 : 0
  return channels * (depth === 'ushort' ? 2 : 1)
}

function assertFits(header) {
  const { format, width, height } = header
  const bytesPerPixel = heldBytesPerPixel(header)
  const megapixels = Math.min(MEGAPIXELS, Math.floor(HELD.megabytes / bytesPerPixel))
  const kind = bytesPerPixel === 0 ? 'A photo' : `This kind of ${format === 'png' ? 'PNG' : 'progressive JPEG'}`
  if (width * height > megapixels * 1e6) refuse(`${kind} can have at most ${megapixels} megapixels`)
  if (bytesPerPixel > 0 && Math.max(width, height) > HELD.edge)
    refuse(`${kind} can be at most ${HELD.edge.toLocaleString('en')} pixels wide or high`)
}

// The app shrinks its photos first, so only other clients send a large one.
function isLarge(header) {
  const { width, height } = header
  return Math.max(width, height) > PHOTO_EDGE || width * height * heldBytesPerPixel(header) > SMALL_BYTES
}

// Each of Node's worker threads would keep the memory that a large image took. A process gives it back as it ends.
async function shrinkApart(file) {
  const script = new URL('./shrinkPhoto.child.js', import.meta.url)
  const child = fork(script, [file], { serialization: 'advanced', execArgv: [] })
  let images
  child.once('message', (message) => (images = message))
  const [code, signal] = await once(child, 'close')
  if (images === undefined) throw new Error(`The process that decodes a photo ended with ${signal ?? code}`)
  return images
}

/** `{ full, thumbnail, width, height }` of the image in a file, as upright JPEGs. Throws 422 for any other file. */
export async function decodePhoto(file) {
  const header = await readHeader(file)
  assertFits(header)
  return (await inTurn(isLarge(header) ? shrinkApart : shrinkPhoto, file)) ?? refuse()
}
