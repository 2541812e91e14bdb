// Attendee Detail: the ticket, its history, and what the user's role may do to it.
import { formatMoney } from '@organizer/shared/money.js'
import { fullName } from '@organizer/shared/text.js'
import { formatDateTime, formatWhen } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Detail from './Detail.jsx'
import Fact from '../../components/Fact.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAttendee } from '../../hooks/door/useAttendee.js'
import { useDoorState } from '../../hooks/door/useDoor.js'
import { useOpener } from '../../hooks/useOpener.js'
import { useVerdict } from '../../hooks/door/useVerdict.js'
import { countryName } from '../../utils/countries.js'
import { arrivalText, isExpected, isUsedTwice, statusTag, typeNameOf } from '../../utils/door/doorWords.js'
import LinkCard from '../links/LinkCard.jsx'
import PartyList from './PartyList.jsx'
import ProblemCard from './ProblemCard.jsx'
import TicketHistory from './TicketHistory.jsx'
import { variantFor } from './VerdictCard.jsx'
import WithTicket from './WithTicket.jsx'

function Heading({ ticket }) {
  const { event, format, zone } = useEvent()
  const now = useSession().doors.now()
  return (
    <Card>
      <Copy variant={variantFor(fullName(ticket), 'figure')} role="heading">
        {fullName(ticket)}
      </Copy>
      <Row wrap>
        <Tag {...statusTag(ticket, format)} {...(isUsedTwice(ticket) && { tone: 'amber', icon: 'copy' })} />
        <Tag label={typeNameOf(event, ticket)} tone="indigo" />
        {ticket.source === 'walk_in' && <Tag label="Walk-in" tone="cyan" />}
      </Row>
      {ticket.checkedInAt && <Copy quiet>{`${format.words.present} ${arrivalText(ticket, zone, now)}`}</Copy>}
      {ticket.printedAt && (
        <Fact icon="printer">{`Badge already sent to print at ${formatWhen(ticket.printedAt, zone, now)}`}</Fact>
      )}
      <Callout title={ticket.note} />
      {isUsedTwice(ticket) && (
        <Callout
          tone="amber"
          title="Used twice"
          text="It was also checked in at another door. The earliest check-in counts."
        />
      )}
    </Card>
  )
}

function TicketData({ ticket, sale }) {
  const { event, zone } = useEvent()
  const currency = event.ticketTypes.find((type) => type.id === sale?.ticketTypeId)?.currency
  return (
    <Card title="Ticket">
      <Detail label="E-mail" value={ticket.email} />
      <Detail label="Company" value={ticket.company} />
      <Detail label="Country" value={countryName(ticket.countryCode)} />
      <Detail label="Order" value={ticket.orderId} />
      <Detail label="Buyer" value={[ticket.buyerName, ticket.buyerEmail].filter(Boolean).join('\n')} />
      <Detail label={ticket.provisional ? 'Temporary code' : 'Code'} value={ticket.code} />
      <Detail label="Shop’s barcode" value={ticket.altCode} />
      {sale?.soldAt && currency && (
        <>
          <Detail label="Paid" value={formatMoney(sale.pricePaidMinor, currency)} />
          <Detail label="Sold" value={formatDateTime(sale.soldAt, zone)} />
        </>
      )}
    </Card>
  )
}

function Attendee({ ticket }) {
  const { format, ended, may } = useEvent()
  const { server, entries, link, undo, cancel, restore } = useAttendee(ticket)
  const { verdict, check } = useVerdict()
  const open = useOpener({ code: ticket.code })
  const valid = ticket.status === 'valid'
  const print = { label: 'Print badge', icon: 'printer', onPress: open('Badge') }
  const printsFirst = valid && ticket.checkedInAt && format.handout === 'badge'
  const main = printsFirst
    ? print
    : isExpected(ticket) && { label: format.words.checkIn, icon: 'check', onPress: () => check(ticket.code, 'manual') }
  const mayChangeStatus = may('manageTickets') && !ticket.provisional
  const linkCard = valid && <LinkCard ticket={ticket} link={link} replaceLink={server.replaceLink} />

  return (
    <Page footer={!ended && main && <MainButton key={main.label} {...main} />}>
      <Heading ticket={ticket} />
      {verdict?.tone === 'red' && <Callout tone="red" title={verdict.title} text={verdict.advice} />}
      <PartyList ticket={ticket} />
      {format.handout === 'link' && linkCard}
      <TicketData ticket={ticket} sale={server.details.data} />
      <TicketHistory details={server.details} entries={entries} />
      {format.handout !== 'link' && linkCard}
      {!ended && (
        <Card>
          <MenuRow icon="edit-2" label="Edit contact" onPress={open('EditContact')} />
          {valid && !printsFirst && <MenuRow {...print} />}
          {ticket.checkedInAt && may('undoCheckIn') && (
            <MenuRow icon="rotate-ccw" tone="amber" label="Undo check-in" {...undo} />
          )}
          {mayChangeStatus && valid && <MenuRow icon="slash" tone="red" label="Cancel ticket" {...cancel} />}
          {mayChangeStatus && !valid && (
            <MenuRow icon="check-circle" tone="green" label="Restore ticket" {...restore} />
          )}
        </Card>
      )}
    </Page>
  )
}

// A walk-in whom the server turned down has no ticket to act on until that is settled.
function RefusedWalkIn({ ticket, navigation }) {
  const { door, zone } = useEvent()
  const entry = useDoorState().entries.find(({ problem }) => problem === ticket.problem)
  return (
    <Page>
      <Heading ticket={ticket} />
      {entry && <ProblemCard entry={entry} door={door} zone={zone} open={navigation.replace} />}
    </Page>
  )
}

export default function AttendeeScreen({ route, navigation }) {
  return (
    <WithTicket code={route.params.code}>
      {(ticket) =>
        ticket.problem ? <RefusedWalkIn ticket={ticket} navigation={navigation} /> : <Attendee ticket={ticket} />
      }
    </WithTicket>
  )
}
