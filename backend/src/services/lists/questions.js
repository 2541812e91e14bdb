// The refusals of a list that cannot be read without guessing, each with the option that settles it.
import { LIST_QUESTIONS } from '../../../../shared/src/lists.js'
import { ApiError } from '../../utils/apiError.js'

/** A cell's text for a message, in quotes and cut short. */
export const quoted = (text) => `“${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}”`

/** A 422 about one value, whose `question` tells a client what to ask and which option takes the answer. */
export function question(option, { line, value, subject = quoted(value) }, labels = LIST_QUESTIONS[option].choices) {
  const choices = Object.entries(labels).map(([answer, label]) => ({ value: answer, label }))
  const message = `${line ? `Line ${line}: ` : ''}${subject} ${LIST_QUESTIONS[option].doubt}`
  return new ApiError(422, 'invalid', message, undefined, { question: { option, line, value, choices } })
}

/** Gives `answer(option, shown, example, labels)`: the user's word, else what the list has shown, else their last word. */
export const createAnswers = (options, remembered) => (option, shown, example, labels) => {
  const answer = options[option] ?? shown ?? remembered[option]
  if (answer === undefined) throw question(option, example, labels)
  return answer
}
