// What follows a walk-in: their badge or their link, or the server's refusal if one comes.
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import BlankSlate from '../../components/BlankSlate.jsx'
import ButtonRow from '../../components/ButtonRow.jsx'
import Callout from '../../components/Callout.jsx'
import Copy from '../../components/Copy.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useDoorState } from '../../hooks/door/useDoor.js'
import { useLinkSharing } from '../../hooks/links/useTicketLink.js'
import { useOpener } from '../../hooks/useOpener.js'
import { VERDICTS } from '../../utils/door/doorWords.js'
import { LINK_REPLACED } from '../links/LinkCard.jsx'
import ProblemCard from './ProblemCard.jsx'
import VerdictCard from './VerdictCard.jsx'

// This screen appears under the finger that pressed Save, so the second half of a double tap must meet nothing.
const DOUBLE_TAP_MS = 600
const UNSENT = {
  badge: 'A badge printed now keeps scanning after it is replaced.',
  link: 'Their link comes as soon as the server has them.',
}

function Welcome({ ticket, link }) {
  const { handout } = useEvent().format
  const open = useOpener({ code: ticket.code })
  const share = useLinkSharing(link)
  const print = { label: 'Print badge', icon: 'printer', onPress: open('Badge') }
  // This phone gets no link of a ticket that was there before, nor one that was replaced.
  const sharesLink = (ticket.provisional || link) && !ticket.linkReplacedAt
  return (
    <>
      <VerdictCard verdict={{ ...VERDICTS.checked_in, ticket, fresh: true }} />
      <Copy quiet center>
        {ticket.provisional ? `Temporary code ${ticket.code}. ${UNSENT[handout]}` : `Ticket code ${ticket.code}`}
      </Copy>
      {handout === 'badge' ? (
        <MainButton {...print} />
      ) : (
        <>
          {link && ticket.linkReplacedAt && <Callout tone="amber" text={LINK_REPLACED} />}
          {sharesLink ? (
            <MainButton label="Share link" icon="share-2" {...share} />
          ) : (
            <MainButton label="Open attendee" onPress={open('Attendee')} />
          )}
          <SoftButton {...print} />
        </>
      )}
    </>
  )
}

export default function WalkInDoneScreen({ route, navigation }) {
  const { eventId, operationId, code } = route.params
  const { door, zone } = useEvent()
  const { loaded, entries, history } = useDoorState()
  const [takesTaps, setTakesTaps] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setTakesTaps(true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  const refused = entries.find(({ operation, problem }) => problem && operation.id === operationId)
  const ticket = door.find(code)
  const link = history.find((row) => row.id === operationId)?.link
  const footer = (
    <ButtonRow
      buttons={[
        { label: 'Done', tone: 'grey', onPress: navigation.goBack },
        { label: 'Next walk-in', icon: 'user-plus', onPress: () => navigation.replace('WalkIn', { eventId }) },
      ]}
    />
  )
  return (
    <View style={styles.screen}>
      <Page footer={footer}>
        {refused ? (
          <ProblemCard entry={refused} door={door} zone={zone} open={navigation.replace} />
        ) : ticket ? (
          <Welcome ticket={ticket} link={link} />
        ) : (
          loaded && <BlankSlate icon="user-x" tone="grey" title="This walk-in was dismissed" />
        )}
      </Page>
      {!takesTaps && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1 } })
