// The import itself, once its preview has been checked.
import { isEqual } from 'es-toolkit'
import { counted } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useListUpload } from '../../queries/lists.js'
import { useAction } from '../useAction.js'
import { useTypeSettings } from './useTypeSettings.js'

const cancelQuestion = (missing) => ({
  title: `Cancel ${counted(missing.length, 'missing ticket')}?`,
  text: 'They will no longer let anybody in. A later list that has them makes them valid again.',
  yes: 'Import and cancel them',
  no: 'Go back',
  danger: true,
})

/** Gives the ticket types' `settings`, the action `start`, and then its `result` or `failure`. */
export function useListImport(file, { query, options }) {
  const confirm = useConfirm()
  const upload = useListUpload(file)
  const { report } = query.data ?? {}
  const settings = useTypeSettings(report?.ticketTypes ?? [])

  const start = useAction(async () => {
    const cancelMissing = Boolean(options.cancelMissing) && report.missing.length > 0
    if (cancelMissing && !(await confirm(cancelQuestion(report.missing)))) return
    // Its error is shown as `failure`.
    await upload.mutateAsync({ chosen: options, confirmed: { ...settings.options, cancelMissing } }).catch(() => {})
  })

  // A refusal is about the choices that it was sent with.
  const error = isEqual(upload.variables?.chosen, options) ? upload.error : null
  const interrupted = error?.reason === 'offline' ? ' Sending it again doubles nobody.' : ''
  return {
    settings,
    start: { ...start, disabled: !report || query.isFetching || Boolean(settings.wrong) },
    failure: settings.wrong ? `Check the ticket type ${settings.wrong.name}.` : error && error.message + interrupted,
    result: upload.data && { ...upload.data, cancelledMissing: upload.variables.confirmed.cancelMissing },
  }
}
