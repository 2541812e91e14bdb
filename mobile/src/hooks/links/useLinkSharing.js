// Shares a ticket's personal link.
import { LOCAL_LINKS } from '../../constants/messages.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { shareLink } from '../../services/sharing'
import { useAction } from '../useAction.js'

/** Gives the action, which is disabled until there is a link. */
export function useLinkSharing(link) {
  const { event } = useEvent()
  const confirm = useConfirm()
  const notify = useNotice()
  const action = useAction(async () => {
    if (!event.linksReachOthers && !(await confirm({ ...LOCAL_LINKS, yes: 'Share anyway' }))) return
    if ((await shareLink(link)) === 'copied') notify('Link copied.')
  })
  return { ...action, disabled: !link }
}
