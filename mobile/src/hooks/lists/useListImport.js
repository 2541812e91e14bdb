// Importing a list: choosing its file, the preview with the user's answers, and the import itself.
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { mapValues } from 'es-toolkit'
import { useId, useState } from 'react'
import { SEVERAL_COLUMNS } from '@organizer/shared/lists.js'
import { capacity } from '@organizer/shared/schemas/events.js'
import { counted } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { pickList, sendList } from '../../services/listFile.js'
import { wholeNumber } from '../../utils/wholeNumber.js'
import { useAction } from '../useAction.js'
import { EVENTS } from '../events/useEvents.js'

/** Gives the chosen `file` and the action `choose`. Each choice has a new `key`, also of the same file. */
export function useListFile() {
  const [file, setFile] = useState(null)
  const choose = useAction(async () => {
    const picked = await pickList()
    if (picked) setFile((last) => ({ ...picked, key: (last?.key ?? 0) + 1 }))
  })
  return { file, choose }
}

/**
 * Gives the `query` of `{ report }` or `{ refusal }`, the `options` behind it, and the `questions` and `columns`
 * that set them, through `answer(question, value)` and `setColumn(index, field)`.
 */
export function useListPreview(file) {
  const { api } = useSession()
  const { path } = useEvent()
  const id = useId()
  const [answered, setAnswered] = useState({})
  const [chosen, setChosen] = useState({})
  const options = { ...mapValues(answered, (question) => question.answer), columns: chosen }

  async function queryFn({ signal }) {
    try {
      return { report: await sendList(api, { path, file, options: { ...options, preview: 1 }, signal }) }
    } catch (error) {
      if (error.status !== 422) throw error
      return { refusal: error.reply }
    }
  }
  const query = useQuery({
    queryKey: ['listPreview', id, options],
    queryFn,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
  const { report, refusal } = query.data ?? {}
  const open = refusal?.question
  const asked = open && { [open.option]: answered[open.option] ?? { ...open, message: refusal.message } }

  function setColumn(index, field) {
    const displaces = (other) => other === field && !SEVERAL_COLUMNS.includes(field)
    setChosen({ ...mapValues(chosen, (other) => (displaces(other) ? null : other)), [index]: field })
  }

  return {
    query,
    options,
    questions: Object.values({ ...answered, ...asked }),
    answer: (question, answer) => setAnswered({ ...answered, [question.option]: { ...question, answer } }),
    columns: ((report ?? refusal)?.columns ?? []).map((column) =>
      column.index in chosen ? { ...column, field: chosen[column.index], corrected: true } : column,
    ),
    setColumn,
  }
}

const cancelQuestion = (missing) => ({
  title: `Cancel ${counted(missing.length, 'missing ticket')}?`,
  text: 'They will no longer scan or join. A later list that has them makes them valid again.',
  yes: 'Import and cancel them',
  no: 'Go back',
  danger: true,
})

/** The last choices before an import, its action `start`, and then its `result` or `failure`. */
export function useListImport(file, { query, options }) {
  const { api } = useSession()
  const { event, path } = useEvent()
  const queryClient = useQueryClient()
  const confirm = useConfirm()
  const [typed, setTyped] = useState(new Map())
  const [cancelsMissing, setCancelsMissing] = useState(false)
  const { newTicketTypes = [], missing = [] } = query.data?.report ?? {}

  const newTypes = newTicketTypes.map((type) => {
    const text = typed.get(type.name) ?? String(type.capacity)
    const { data, error } = capacity.safeParse(wholeNumber(text))
    return { ...type, text, capacity: data, error: error?.issues[0].message }
  })
  const wrongType = newTypes.find((type) => type.error)

  const upload = useMutation({
    async mutationFn(choices) {
      const report = await sendList(api, { path, file, options: { ...options, ...choices } })
      return { ...report, cancelledMissing: choices.cancelMissing }
    },
    onSettled() {
      for (const queryKey of [EVENTS, ['figures', event.id]]) queryClient.invalidateQueries({ queryKey })
    },
  })
  const start = useAction(async () => {
    const cancelMissing = cancelsMissing && missing.length > 0
    if (cancelMissing && !(await confirm(cancelQuestion(missing)))) return
    const capacities = newTypes.filter(({ name }) => typed.has(name)).map((type) => [type.name, type.capacity])
    // Its error is shown as `failure`.
    await upload.mutateAsync({ cancelMissing, capacities: Object.fromEntries(capacities) }).catch(() => {})
  })

  const interrupted = upload.error?.reason === 'offline' ? ' Importing again doubles nobody.' : ''
  return {
    newTypes,
    setCapacity: (name, text) => setTyped(new Map(typed).set(name, text)),
    cancelsMissing,
    setCancelsMissing,
    edited: typed.size > 0 || Object.keys(options.columns).length > 0,
    start: { ...start, disabled: query.isFetching || Boolean(wrongType) },
    failure: wrongType
      ? `Check the capacity of ${wrongType.name}.`
      : upload.error && upload.error.message + interrupted,
    result: upload.data,
  }
}
