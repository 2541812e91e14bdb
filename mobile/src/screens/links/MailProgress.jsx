// How far an event's link mails have come, and whom they do not reach.
import { counted } from '@organizer/shared/text.js'
import Bar from '../../components/Bar.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import FigureTile from '../../components/FigureTile.jsx'
import Row from '../../components/Row.jsx'

const addresses = (count) => counted(count, 'address', 'addresses')

export default function MailProgress({ counts }) {
  const { waiting, sent, failed, delayed, unsent, withoutEmail, failedAddresses } = counts
  const unlisted = failed - failedAddresses.length
  return (
    <>
      <Row wrap>
        <FigureTile label="Sent" value={sent} tone="green" />
        <FigureTile label="Failed" value={failed} tone="red" />
        <FigureTile label="Not yet sent" value={unsent + waiting} tone="indigo" />
      </Row>
      {waiting > 0 && (
        <Card>
          <Bar label="Sending" part={sent + failed} whole={sent + failed + waiting} />
          <Copy variant="small" quiet>
            {delayed > 0 && `The mail server has put off ${addresses(delayed)}, to be tried again. `}
            Sending carries on if you leave.
          </Copy>
        </Card>
      )}
      {failed > 0 && (
        <Callout
          tone="amber"
          title={`Mail to ${addresses(failed)} failed`}
          text={`${failedAddresses.join(', ')}${unlisted > 0 ? ` and ${unlisted} more` : ''}. Correct an address under Check-in, then e-mail those not yet sent.`}
        />
      )}
      {withoutEmail > 0 && (
        <Callout
          icon="user-x"
          title={`${counted(withoutEmail, 'ticket has', 'tickets have')} no e-mail address`}
          text="Open the attendee under Check-in, to add an address or share their link another way."
        />
      )}
    </>
  )
}
