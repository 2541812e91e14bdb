// A column that holds a short list of codes or ids.
const NONE = Object.freeze([])

/** The list in such a column. */
export const listIn = (text) => text?.split(',') ?? NONE

/** The column's value for a list. */
export const listText = (list) => list.join() || null
