// What staff do with a ticket's personal link: share it, mail it and replace it.
import { LOCAL_LINKS } from '../../constants/messages.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useTicketMailCall } from '../../queries/mailings.js'
import { shareLink } from '../../services/sharing'
import { useAction } from '../useAction.js'
import { useCreateKey } from '../useCreateKey.js'

function lossesOf({ checkedInAt, altCode }) {
  if (checkedInAt) return 'The old link stops working at once. The ticket is already in use, so its code stays.'
  const barcode = altCode ? ' The shop’s barcode goes on working.' : ''
  return `The old link and the ticket’s code stop working at once, also on a screenshot or a printed badge.${barcode}`
}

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

/** Gives the action that mails the ticket's link to its holder. */
export function useTicketMail(ticket) {
  const { door } = useEvent()
  const notify = useNotice()
  const mailLink = useTicketMailCall()
  const once = useCreateKey()
  return useAction(async () => {
    // The server writes to the address that it has, so a correction goes first.
    await door.send()
    if (door.roster().listed(ticket.id)?.email !== ticket.email)
      throw new Error('The server does not have this address yet. Try again once this phone is up to date.')
    notify((await once((key) => mailLink(ticket.id, key))).message)
  })
}

/** Gives the action that asks, and then calls `replace`. */
export function useLinkReplacing(ticket, replace) {
  const confirm = useConfirm()
  const notify = useNotice()
  return useAction(async () => {
    const text = `${lossesOf(ticket)} Give the new link to its holder.`
    if (!(await confirm({ title: 'Replace this link?', text, yes: 'Replace link', danger: true }))) return
    await replace()
    notify('The link was replaced.')
  })
}
