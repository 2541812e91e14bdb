// Stopping and retrying one mailing.
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useMailingChanges } from '../../queries/mailings.js'
import { useAction } from '../useAction.js'

const STOP = {
  title: 'Stop this mailing?',
  text: 'Mails that have gone out cannot be called back. You can send the rest later.',
  yes: 'Stop mailing',
  danger: true,
}

/** Gives the actions `stop` and `retry`. */
export function useMailingActions(mailing) {
  const changes = useMailingChanges()
  const confirm = useConfirm()
  return {
    stop: useAction(async () => (await confirm(STOP)) && changes.stop(mailing)),
    retry: useAction(() => changes.retry(mailing)),
  }
}
