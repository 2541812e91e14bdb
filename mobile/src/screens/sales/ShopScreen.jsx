// What a ticket shop needs to send its sales as they happen: a key, the call's address and the ticket types' ids.
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Page from '../../components/Page.jsx'
import ShortList from '../../components/ShortList.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import CopyLine from './CopyLine.jsx'
import KeyState from './KeyState.jsx'

function exampleBody({ ticketTypes }) {
  const sale = {
    externalId: '1042-1',
    ticketTypeId: ticketTypes[0].id,
    firstName: 'Ana',
    lastName: 'López',
    email: 'ana@example.com',
    altCode: '10482211901170012300',
    pricePaidMinor: ticketTypes[0].priceMinor,
    orderId: '1042',
  }
  return JSON.stringify({ registrations: [sale] }, null, 2)
}

function Step({ title, text, children }) {
  return (
    <Card title={title}>
      <Copy variant="small" quiet>
        {text}
      </Copy>
      {children}
    </Card>
  )
}

export default function ShopScreen() {
  const { serverUrl } = useSession()
  const { event, path } = useEvent()

  return (
    <Page>
      <Copy quiet>Give these to whoever sets up your shop. Each sale and refund then shows here as it happens.</Copy>
      <Step title="1. Sales key" text="The shop sends it as its bearer token. It opens only the call below.">
        <KeyState />
      </Step>
      <Step title="2. The call" text="The shop posts JSON to this address, so it must be able to reach it.">
        <CopyLine label="Address" value={`${serverUrl}${path}/registrations`} />
      </Step>
      <Step title="3. Ticket type ids" text="Each sale names its type by one of these ids.">
        <ShortList items={event.ticketTypes} what="ticket types" first={10}>
          {({ id, name }) => <CopyLine key={id} label={name} what={`id of ${name}`} value={id} />}
        </ShortList>
      </Step>
      <Step
        title="Example"
        text="externalId is the shop’s id of the ticket, and altCode its barcode. pricePaidMinor is what was paid, in cents or the like: without it a discounted sale counts at the type’s price. For a refund, send it again with the status “cancelled”."
      >
        <CopyLine label="Request body" value={exampleBody(event)} />
      </Step>
    </Page>
  )
}
