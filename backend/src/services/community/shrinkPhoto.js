// Turns an image file into a photo's two JPEGs. Only decoded pixels are kept, so location data and all else is dropped.
import sharp from 'sharp'
import { PHOTO_EDGE } from '../../../../shared/src/schemas/gallery.js'

const THUMBNAIL_EDGE = 400

// The cache would hold temporary files open.
sharp.cache(false)

/** `{ full, thumbnail, width, height }`, upright and on white. Null if the file is cut short or damaged. */
export async function shrinkPhoto(file) {
  try {
    // `error` lets the harmless quirks of some phone cameras pass.
    const { data: full, info } = await sharp(file, { failOn: 'error' })
      .rotate()
      .flatten({ background: 'white' })
      .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      // Optimised coding holds the whole image.
      .jpeg({ quality: 85, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true })
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer()
    return { full, thumbnail, width: info.width, height: info.height }
  } catch {
    return null
  }
}
