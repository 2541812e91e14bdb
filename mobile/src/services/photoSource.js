// Picks a photo from the library, and makes any photo ready for the gallery.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { LIMITS, MB } from '@organizer/shared/limits.js'
import { PHOTO_EDGE } from '@organizer/shared/schemas/gallery.js'

const PHOTO_TYPE = /^image\/(jpe?g|png|hei[cf])$/
const JPEG_QUALITY = 0.85

/** The `{ uri, mimeType }` of the file that the user picks, or null if they pick none. Throws when the gallery does not take it. */
export async function pickFromLibrary() {
  // Without `current`, iOS hands over a HEIC file as a much larger JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'current',
  })
  if (!assets) return null
  const [{ uri, mimeType, fileSize }] = assets
  if (mimeType && !PHOTO_TYPE.test(mimeType)) throw new Error('Choose a JPEG, PNG or HEIC photo.')
  if (fileSize > LIMITS.photoBytes)
    throw new Error(`This photo is over ${LIMITS.photoBytes / MB} MB. Choose a smaller one.`)
  return { uri, mimeType }
}

/**
 * Gives `{ uri, width, height }` of a copy that is upright, has no location and fits PHOTO_EDGE. A PNG stays one, since
 * a JPEG would be black where it is clear. The server puts it on white.
 */
export async function shrinkPhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri)
  let image
  try {
    // The decoded size is used, since a picker's may be missing or from before the photo was turned.
    image = await context.renderAsync()
    const scale = PHOTO_EDGE / Math.max(image.width, image.height)
    if (scale < 1) {
      const scaled = (pixels) => Math.max(1, Math.round(pixels * scale))
      const original = image
      image = await context.resize({ width: scaled(image.width), height: scaled(image.height) }).renderAsync()
      original.release()
    }
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
    return await image.saveAsync({ format, compress: JPEG_QUALITY })
  } catch (cause) {
    throw new Error('This photo could not be read on this device. Choose another, or a JPEG copy of it.', { cause })
  } finally {
    image?.release()
    context.release()
  }
}
