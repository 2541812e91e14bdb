// Badge Preview: shows the badge and sends it to the print dialog. A failed one stays here to be tried again.
import { useMemo } from 'react'
import { REFUSALS } from '@organizer/shared/doorOperations.js'
import { formatWhen } from '@organizer/shared/times.js'
import BadgeFace from './BadgeFace.jsx'
import Callout from '../../components/Callout.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useDoorPreferences } from '../../hooks/door/useDoorPreferences.js'
import { badgeOf, useBadgePrint } from '../../hooks/door/useBadgePrint.js'
import { useAction } from '../../hooks/useAction.js'
import { useNow } from '../../hooks/useNow.js'
import { PRINT_STARTED } from '../../services/printer'
import BadgeSettings from './BadgeSettings.jsx'
import WithTicket from './WithTicket.jsx'

function Preview({ ticket, size, navigation }) {
  const { event, ended, zone } = useEvent()
  const notify = useNotice()
  const now = useNow()
  const layout = useMemo(() => badgeOf(event, ticket, size), [event, ticket, size])
  const { mutateAsync, error, isIdle } = useBadgePrint()
  const print = useAction(async () => {
    // A failure shows above the button.
    if (!(await mutateAsync([ticket]).catch(() => false))) return
    notify(`${PRINT_STARTED}.`)
    if (navigation.isFocused()) navigation.goBack()
  })
  const obstacle = ended ? REFUSALS.event_ended : ticket.status === 'cancelled' && REFUSALS.cancelled
  const printedBefore = isIdle && !obstacle && ticket.printedAt
  const footer = (
    <>
      {printedBefore && (
        <Callout
          tone="amber"
          icon="printer"
          title={`Already printed at ${formatWhen(ticket.printedAt, zone, now)}`}
          text="That is when printing began. If no badge came out, print again."
        />
      )}
      {error && <Callout tone="red" title="The badge was not printed" text={error.message} />}
      <Callout tone="grey" icon="lock" text={obstacle} />
      <MainButton label={error ? 'Retry' : 'Print'} icon="printer" disabled={Boolean(obstacle)} {...print} />
    </>
  )
  return (
    <Page footer={footer}>
      <BadgeFace layout={layout} />
      <BadgeSettings />
    </Page>
  )
}

export default function BadgeScreen({ route, navigation }) {
  const [preferences] = useDoorPreferences()
  return (
    <WithTicket code={route.params.code}>
      {(ticket) => preferences && <Preview ticket={ticket} navigation={navigation} size={preferences.size} />}
    </WithTicket>
  )
}
