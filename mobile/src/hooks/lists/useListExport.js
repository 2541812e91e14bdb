// Exports the open event's list as a CSV file.
import { fold } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { shareCsv } from '../../services/sharing'
import { useAction } from '../useAction.js'
import { LOCAL_LINKS } from '../../constants/messages.js'

const BYTE_ORDER_MARK = '\ufeff'

/** Gives the action. */
export function useListExport() {
  const { api } = useSession()
  const { event, path } = useEvent()
  const confirm = useConfirm()

  return useAction(async () => {
    if (!event.linksReachOthers && !(await confirm({ ...LOCAL_LINKS, yes: 'Export anyway' }))) return
    const text = await api.get(`${path}/export`, { responseType: 'text', timeout: 120_000 })
    const name =
      fold(event.name)
        .match(/[a-z\d]+/g)
        ?.join('-')
        .slice(0, 60) ?? 'event'
    // Decoding took off the mark that tells Excel the file is UTF-8.
    await shareCsv(`${name}-attendees.csv`, BYTE_ORDER_MARK + text.trimStart())
  })
}
