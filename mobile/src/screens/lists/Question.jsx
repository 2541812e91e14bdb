// One thing that a list leaves open, with its answers.
import { LIST_QUESTIONS } from '@organizer/shared/lists.js'
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'

/** The answers that an import's option takes, as `{ value, label }`. */
export const answersTo = (option) =>
  Object.entries(LIST_QUESTIONS[option].choices).map(([value, label]) => ({ value, label }))

export default function Question({ option, title = LIST_QUESTIONS[option].title, message, choices, value, onAnswer }) {
  return (
    <Card title={title}>
      <Copy variant="small" quiet>
        {message}
      </Copy>
      <Choices label={title} options={choices ?? answersTo(option)} value={value} onChange={onAnswer} />
    </Card>
  )
}
