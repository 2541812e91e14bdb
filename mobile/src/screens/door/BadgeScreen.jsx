// Badge Preview: shows the badge and sends it to the print dialog. A failed one stays here to be tried again.
import { useMemo } from 'react'
import { REFUSALS } from '@organizer/shared/schemas/door.js'
import BadgeFace from './BadgeFace.jsx'
import Callout from '../../components/Callout.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { BADGE_SIZES } from '../../constants/badgeSizes.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useBadgePreferences } from '../../hooks/door/useBadgePreferences.js'
import { useBadgePrint } from '../../hooks/door/useBadgePrint.js'
import { layOutBadge } from '../../utils/badgeLayout.js'
import { typeNameOf } from '../../utils/doorWords.js'
import BadgeSettings from './BadgeSettings.jsx'
import WithTicket from './WithTicket.jsx'

function Preview({ ticket, size, printer, navigation }) {
  const { event, ended } = useEvent()
  const notify = useNotice()
  const layout = useMemo(() => layOutBadge(ticket, typeNameOf(event, ticket), BADGE_SIZES[size]), [event, ticket, size])
  function onPrinted() {
    notify('Badge sent to the printer.')
    if (navigation.isFocused()) navigation.goBack()
  }
  const { print, failure } = useBadgePrint({ ticket, layout, printer, onPrinted })
  const obstacle = ended ? REFUSALS.event_ended : ticket.status === 'cancelled' && REFUSALS.cancelled
  const footer = (
    <>
      {failure && <Callout tone="red" title="The badge was not printed" text={failure} />}
      <Callout tone="grey" icon="lock" text={obstacle} />
      <MainButton label={failure ? 'Retry' : 'Print'} icon="printer" disabled={Boolean(obstacle)} {...print} />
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
  const [preferences] = useBadgePreferences()
  return (
    <WithTicket code={route.params.code}>
      {(ticket) => preferences && <Preview ticket={ticket} navigation={navigation} {...preferences} />}
    </WithTicket>
  )
}
