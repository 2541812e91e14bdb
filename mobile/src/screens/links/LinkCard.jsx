// A ticket's personal link: sharing or mailing it, and replacing one that got into the wrong hands.
import ButtonRow from '../../components/ButtonRow.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useTicketMail, useLinkReplacing, useLinkSharing } from '../../hooks/links/useTicketLink.js'

export const LINK_REPLACED = 'Their link was replaced, so the earlier one no longer works.'

export default function LinkCard({ ticket, link, replaceLink }) {
  const { format, ended, may } = useEvent()
  const share = useLinkSharing(link)
  const mail = useTicketMail(ticket)
  const replace = useLinkReplacing(ticket, replaceLink)
  const manages = may('manageLinks')
  const wasReplaced = Boolean(ticket.linkReplacedAt)
  const buttons = [
    (manages || link) && { label: 'Share link', icon: 'share-2', ...share },
    !ended && ticket.email && !ticket.provisional && { label: 'E-mail this link', icon: 'mail', ...mail },
    !ended && manages && { label: 'Replace link', icon: 'refresh-cw', tone: 'grey', disabled: !link, ...replace },
  ]
  if (!wasReplaced && !buttons.some(Boolean)) return null
  return (
    <Card title={`Personal ${format.words.link}`}>
      {link && <Fact icon="link">{link}</Fact>}
      {!link && manages && <Copy quiet>It shows once the server is reached.</Copy>}
      {wasReplaced && <Copy quiet>{LINK_REPLACED}</Copy>}
      <ButtonRow buttons={buttons} />
    </Card>
  )
}
