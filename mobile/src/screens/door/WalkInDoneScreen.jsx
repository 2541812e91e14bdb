// What follows a walk-in: their badge or their link, or the server's refusal if one comes.
import BlankSlate from '../../components/BlankSlate.jsx'
import Copy from '../../components/Copy.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import VerdictCard from '../../components/VerdictCard.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useDoorState } from '../../hooks/door/useDoor.js'
import { useLinkSharing } from '../../hooks/links/useLinkSharing.js'
import { typeNameOf, VERDICTS } from '../../utils/doorWords.js'
import ProblemCard from './ProblemCard.jsx'

function Welcome({ ticket, link, onPrint }) {
  const { event, format } = useEvent()
  const share = useLinkSharing(link)
  const print = { label: 'Print badge', icon: 'printer', onPress: onPrint }
  const handouts = {
    badge: { buttons: <MainButton {...print} />, unsent: 'A badge printed now keeps scanning after it is replaced.' },
    link: {
      buttons: (
        <>
          <MainButton label="Share link" icon="share-2" {...share} />
          <SoftButton {...print} />
        </>
      ),
      unsent: 'Their link comes as soon as the server has them.',
    },
  }
  const { buttons, unsent } = handouts[format.handout]
  return (
    <>
      <VerdictCard verdict={{ ...VERDICTS.checked_in, ticket, fresh: true }} typeName={typeNameOf(event, ticket)} />
      <Copy quiet center>
        {ticket.provisional ? `Temporary code ${ticket.code}. ${unsent}` : `Ticket code ${ticket.code}`}
      </Copy>
      {buttons}
    </>
  )
}

export default function WalkInDoneScreen({ route, navigation }) {
  const { eventId, operationId, code } = route.params
  const { door, zone } = useEvent()
  const { entries, history } = useDoorState()
  const refused = entries.find(({ operation, problem }) => problem && operation.id === operationId)
  const ticket = door.find(code)
  const link = history.find((row) => row.id === operationId)?.link
  const footer = (
    <>
      <SoftButton label="Next walk-in" icon="user-plus" onPress={() => navigation.replace('WalkIn', { eventId })} />
      <SoftButton label="Done" ground="none" onPress={navigation.goBack} />
    </>
  )
  return (
    <Page footer={footer}>
      {refused ? (
        <ProblemCard entry={refused} door={door} zone={zone} open={navigation.replace} />
      ) : ticket ? (
        <Welcome ticket={ticket} link={link} onPrint={() => navigation.navigate('Badge', { eventId, code })} />
      ) : (
        <BlankSlate icon="user-x" tone="grey" title="This walk-in was dismissed" />
      )}
    </Page>
  )
}
