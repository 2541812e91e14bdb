// Exports the open event's tickets as a workbook or a CSV file.
import { exportName } from '@organizer/shared/lists.js'
import { LOCAL_LINKS } from '../../constants/messages.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useListDownload } from '../../queries/lists.js'
import { shareFile } from '../../services/sharing'
import { useAction } from '../useAction.js'

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
}
const WHICH = 'A workbook opens in a spreadsheet with its barcodes whole. CSV is for other programs.'

/** Gives the action. */
export function useListExport() {
  const { event } = useEvent()
  const download = useListDownload()
  const confirm = useConfirm()

  return useAction(async () => {
    const text = event.linksReachOthers ? WHICH : `${WHICH}\n\n${LOCAL_LINKS.text}`
    const answer = await confirm({ title: 'Export the list', text, yes: 'Workbook', other: 'CSV' })
    if (!answer) return
    const format = answer === 'other' ? 'csv' : 'xlsx'
    await shareFile(exportName(event, format), await download(format), FILE_TYPES[format])
  })
}
