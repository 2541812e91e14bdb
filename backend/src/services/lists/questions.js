// The refusals of a list that cannot be read without guessing, each with the option that settles it.
import { ApiError } from '../../utils/apiError.js'

const CHOICES = {
  hasHeader: { 1: 'It is a heading', 0: 'It is a person' },
  dateOrder: { dmy: 'Day first', mdy: 'Month first' },
  decimalMark: { '.': 'Decimal point, as in 1,200.50', ',': 'Decimal comma, as in 1.200,50' },
  priceIs: { ticket: 'The price of one ticket', row: 'The total of its row', order: 'The total of the whole order' },
  quantityIs: { row: 'A row is that many tickets', order: 'Each row is one ticket' },
}

/** A cell's text for a message, in quotes and cut short. */
export const quoted = (text) => `“${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}”`

/** A 422 about one value, whose `question` tells a client what to ask and which option takes the answer. */
export function question(option, { line, value }, doubt, answers = Object.keys(CHOICES[option])) {
  const choices = answers.map((answer) => ({ value: answer, label: CHOICES[option][answer] }))
  const message = `Line ${line}: ${quoted(value)} ${doubt}`
  return new ApiError(422, 'invalid', message, undefined, { question: { option, line, value, choices } })
}
