// A ticket's check-ins, undos and prints: the server's, and those still in this phone's queue.
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { byText, whenText } from '../../utils/doorWords.js'

const METHODS = { scan: 'scanned', manual: 'by hand', walk_in: 'walk-in' }

function logLine({ id, at, action, method, byName, duplicate }) {
  const by = byText(method, byName)
  if (action === 'undo') return { id, at, icon: 'rotate-ccw', text: `Check-in undone ${by}` }
  return {
    id,
    at,
    icon: duplicate ? 'copy' : 'check',
    text: `${duplicate ? 'Duplicate check-in' : 'Checked in'} ${by}`,
    how: METHODS[method],
  }
}

const printLine = ({ id, at, result }) => ({
  id,
  at,
  icon: 'printer',
  text: result === 'ok' ? 'Badge printed' : 'Badge print failed',
})

function queuedLine({ id, at, type, method = type, printResult }, byName) {
  const line =
    type === 'print' ? printLine({ id, at, result: printResult }) : logLine({ id, at, action: type, method, byName })
  return { ...line, how: 'not sent yet' }
}

/** `details` is the ticket's query, and `queued` its unsent operations. */
export default function TicketHistory({ details, queued }) {
  const { user, doors } = useSession()
  const { zone } = useEvent()
  const stored = details.data ? [...details.data.history.map(logLine), ...details.data.prints.map(printLine)] : []
  const unsent = queued.filter(({ id, type }) => type !== 'edit' && !stored.some((line) => line.id === id))
  const lines = [...stored, ...unsent.map((operation) => queuedLine(operation, user.displayName))].sort((a, b) =>
    a.at.localeCompare(b.at),
  )
  return (
    <Card title="History">
      {lines.map(({ id, at, icon, text, how }) => (
        <Fact
          key={id}
          icon={icon}
          variant="body"
          color={COLOR.ink}
          note={[whenText(at, zone, doors.now()), how].filter(Boolean).join(' · ')}
        >
          {text}
        </Fact>
      ))}
      {details.isLoading && <Shimmer rows={1} height={40} />}
      {details.error && <Fact icon="wifi-off">The full history needs a network.</Fact>}
      {details.data && lines.length === 0 && <Copy quiet>Nothing has happened to this ticket yet.</Copy>}
    </Card>
  )
}
