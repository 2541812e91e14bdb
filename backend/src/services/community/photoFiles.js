// Turns an upload into a photo's two files. Only decoded pixels are kept, so location data and all else is dropped.
import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { Semaphore } from 'es-toolkit'
import sharp from 'sharp'
import { PHOTO_EDGE } from '../../../../shared/src/schemas/gallery.js'
import { invalidField } from '../../utils/apiError.js'

const THUMBNAIL_EDGE = 400
const MEGAPIXELS = 65
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/
// `error` still refuses a truncated file, but lets the harmless quirks of some phone cameras pass.
const INPUT = { limitInputPixels: MEGAPIXELS * 1e6, failOn: 'error' }

// The cache would hold temporary files open.
sharp.cache(false)

// Bounds memory, and leaves half of Node's four worker threads to everything else.
const decoders = new Semaphore(2)

/** The name of the thumbnail that goes with a photo's file. */
export const thumbnailKey = (fileKey) => `small-${fileKey}`

/** `{ full, thumbnail, width, height }` of the image in a file, as upright JPEGs. Throws 422 for any other file. */
export async function decodePhoto(file) {
  await decoders.acquire()
  try {
    // Checked first, so that an upload reaches no other format's parser.
    const start = await buffer(createReadStream(file, { end: 7 }))
    if (!JPEG_OR_PNG.test(start.toString('hex'))) throw new Error('Neither JPEG nor PNG')
    const { data: full, info } = await sharp(file, INPUT)
      .rotate()
      .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true })
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer()
    return { full, thumbnail, width: info.width, height: info.height }
  } catch (error) {
    if (/pixel limit/.test(error.message))
      throw invalidField('photo', `A photo can have at most ${MEGAPIXELS} megapixels`)
    throw invalidField('photo', 'This file is not a complete JPEG or PNG photo')
  } finally {
    decoders.release()
  }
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
