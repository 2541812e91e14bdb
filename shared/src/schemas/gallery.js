// What the gallery's photos and comments accept.
import { z } from 'zod'
import { blankable, paragraph } from './fields.js'

/** Photos are shrunk to this many pixels on their long edge. */
export const PHOTO_EDGE = 2048
export const CAPTION_LENGTH = 300
export const COMMENT_LENGTH = 300

export const photoSchema = z.object({
  caption: blankable(paragraph('Enter a caption', CAPTION_LENGTH)),
  uploadId: blankable(z.guid('Give the uploadId as a UUID').toLowerCase()),
})
export const commentSchema = z.object({ text: paragraph('Enter a comment', COMMENT_LENGTH) })
export const hidingSchema = z.object({ hidden: z.boolean('Give hidden as true or false') })
