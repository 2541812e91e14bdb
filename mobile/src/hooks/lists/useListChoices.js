// A list's preview, and the user's choices that change it.
import { mapValues } from 'es-toolkit'
import { useState } from 'react'
import { SEVERAL_COLUMNS } from '@organizer/shared/lists.js'
import { useListPreview } from '../../queries/lists.js'

// After an answer to these, the columns may be others.
const RESHAPING = ['sheet', 'hasHeader']

/**
 * Gives the `query` of `{ report }` or `{ refusal }` and the `options` behind it. They change through `set(options)`,
 * `answer(question, value)`, `setColumn(index, field)` and `setStatus(key, status)`.
 */
export function useListChoices(file) {
  const [chosen, setChosen] = useState({})
  const [answered, setAnswered] = useState({})
  const options = { ...file.options, ...chosen }
  const query = useListPreview(file, options)
  const { report, refusal } = query.data ?? {}
  const { columns = [], statuses = [] } = report ?? refusal ?? {}
  const set = (changes) => setChosen({ ...chosen, ...changes })
  // A status word is answered among the other words.
  const open = refusal?.question?.option === 'statuses' ? undefined : refusal?.question
  const asked = open && { [open.option]: { ...open, message: refusal.message } }

  function answer(question, value) {
    setAnswered({ ...answered, [question.option]: question })
    set({ [question.option]: value, ...(RESHAPING.includes(question.option) && { columns: undefined }) })
  }

  function setColumn(index, field) {
    const displaces = (other) => other === field && !SEVERAL_COLUMNS.includes(field)
    const others = mapValues(chosen.columns ?? {}, (other) => (displaces(other) ? null : other))
    set({ columns: { ...others, [index]: field } })
  }

  return {
    query,
    options,
    edited: Object.keys(chosen).length > 0,
    set,
    questions: Object.values({ ...answered, ...asked }),
    answer,
    columns: columns.map((column) =>
      column.index in (chosen.columns ?? {})
        ? { ...column, field: chosen.columns[column.index], corrected: true }
        : column,
    ),
    setColumn,
    statuses: statuses.map((word) => ({ ...word, status: chosen.statuses?.[word.key] ?? word.status })),
    setStatus: (key, status) => set({ statuses: { ...chosen.statuses, [key]: status } }),
  }
}
