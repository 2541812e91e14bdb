// The buttons of an announcement that has not reached everybody.
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useAnnouncementChanges } from '../../queries/announcements.js'
import { useAction } from '../useAction.js'

const MAY_REPEAT = {
  title: 'Some may get it twice',
  text: 'It is not known exactly which phones missed it, so it goes to all that may have.',
  yes: 'Re-send',
}

/** Gives the actions `resend` and `remove`. */
export function useAnnouncementActions(announcement) {
  const changes = useAnnouncementChanges()
  const confirm = useConfirm()
  const { title, state, mayRepeat } = announcement
  return {
    resend: useAction(async () => {
      if (!mayRepeat || (await confirm(MAY_REPEAT))) await changes.resend(announcement)
    }),
    remove: useAction(async () => {
      const text =
        state === 'failed' ? 'It leaves attendees’ pages. Phones that already have it keep it.' : 'It will not be sent.'
      if (await confirm({ title: `Delete “${title}”?`, text, yes: 'Delete', danger: true }))
        await changes.remove(announcement)
    }),
  }
}
