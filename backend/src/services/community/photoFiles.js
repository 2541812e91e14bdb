// Turns an upload into a photo's two files. Only decoded pixels are kept, so location data and all else is dropped.
import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import pLimit from 'p-limit'
import sharp from 'sharp'
import { PHOTO_EDGE } from '../../../../shared/src/schemas/gallery.js'
import { invalidField } from '../../utils/apiError.js'

const THUMBNAIL_EDGE = 400
const MEGAPIXELS = 65
const DECODED_MEGABYTES = 100
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/
// `error` still refuses a truncated file, but lets the harmless quirks of some phone cameras pass.
const INPUT = { limitInputPixels: false, failOn: 'error' }

// The cache would hold temporary files open.
sharp.cache(false)

// One at a time bounds memory, and leaves Node's other worker threads to everything else.
const inTurn = pLimit(1)

/** The name of the thumbnail that goes with a photo's file. */
export const thumbnailKey = (fileKey) => `small-${fileKey}`

function unreadable() {
  throw invalidField('photo', 'This file is not a complete JPEG or PNG photo')
}

// Only a plain JPEG is shrunk while it is read. Any other image may be held whole, a progressive one at 2 bytes a value.
function megapixelsFor({ format, isProgressive, channels, depth }) {
  if (format === 'jpeg' && !isProgressive) return MEGAPIXELS
  const bytesPerPixel = channels * (format === 'jpeg' || depth === 'ushort' ? 2 : 1)
  return Math.min(MEGAPIXELS, Math.floor(DECODED_MEGABYTES / bytesPerPixel))
}

async function assertFit(file) {
  // Checked first, so that an upload reaches no other format's parser.
  const start = await buffer(createReadStream(file, { end: 7 }))
  if (!JPEG_OR_PNG.test(start.toString('hex'))) unreadable()
  const header = await sharp(file, INPUT).metadata().catch(unreadable)
  const limit = megapixelsFor(header)
  if (header.width * header.height <= limit * 1e6) return
  const kind = limit === MEGAPIXELS ? 'A photo' : `This kind of ${header.format === 'png' ? 'PNG' : 'progressive JPEG'}`
  throw invalidField('photo', `${kind} can have at most ${limit} megapixels`)
}

async function shrink(file) {
  const { data: full, info } = await sharp(file, INPUT)
    .rotate()
    .flatten({ background: 'white' })
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer()
  return { full, thumbnail, width: info.width, height: info.height }
}

/** `{ full, thumbnail, width, height }` of the image in a file, as upright JPEGs. Throws 422 for any other file. */
export async function decodePhoto(file) {
  await assertFit(file)
  return inTurn(shrink, file).catch(unreadable)
}

/** Stores a photo's decoded files. */
export async function writePhotoFiles({ files }, { eventId, fileKey }, { full, thumbnail }) {
  await files.write(eventId, fileKey, full)
  await files.write(eventId, thumbnailKey(fileKey), thumbnail)
}

/** Removes a photo's files. */
export async function removePhotoFiles({ files }, { eventId, fileKey }) {
  await files.remove(eventId, fileKey)
  await files.remove(eventId, thumbnailKey(fileKey))
}
