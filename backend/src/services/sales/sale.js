// What lists and the matcher both read from a sale. A ticket and a list's entry have the same fields for it.

export const isCancelled = ({ status }) => status === 'cancelled'

/** One without a status is valid too. */
export const isValid = (sale) => !isCancelled(sale)

/** The id of a row's second or later ticket, counted from 1: the row's own, with `#2` and so on. */
export const furtherIdOf = ({ externalId }, number) => externalId && `${externalId.slice(0, 190)}#${number}`

/** The id of the row that a sale came from. */
export const rowIdOf = ({ externalId }) => externalId?.replace(/#\d+$/, '')
