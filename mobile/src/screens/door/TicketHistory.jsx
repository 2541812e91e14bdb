// A ticket's check-ins, undos and prints: the server's, and those still in this phone's queue.
import { formatWhen } from '@organizer/shared/times.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { byText, DONE } from '../../utils/door/doorWords.js'

const METHODS = { scan: 'scanned', manual: 'by hand', walk_in: 'walk-in' }
const SURVIVED = 'it reached the server after the undo, so it still counts'

function logLine({ id, at, action, method, byName, duplicate, undone, survivedUndo }) {
  const by = byText(method, byName)
  if (action === 'undo') return { id, at, icon: DONE.undo.icon, text: `${DONE.undo.title} ${by}` }
  return {
    id,
    at,
    method,
    icon: duplicate ? 'copy' : 'check',
    text: `${duplicate ? 'Duplicate check-in' : 'Checked in'} ${by}`,
    remark: survivedUndo ? SURVIVED : undone && 'undone',
  }
}

const printLine = ({ id, at, result }) => ({
  id,
  at,
  icon: DONE.print.icon,
  text: result === 'ok' ? DONE.print.title : 'Badge print failed',
})

const queuedLogLine = ({ type, method = type, ...rest }, byName) => logLine({ ...rest, action: type, method, byName })
const QUEUED_LINES = {
  check_in: queuedLogLine,
  walk_in: queuedLogLine,
  undo: queuedLogLine,
  print: (operation) => printLine({ ...operation, result: operation.printResult }),
}

/** `details` is the ticket's query, and `entries` are its own in the queue. */
export default function TicketHistory({ details, entries }) {
  const { user, doors } = useSession()
  const { zone, format } = useEvent()
  const stored = details.data ? [...details.data.history.map(logLine), ...details.data.prints.map(printLine)] : []
  const unsent = entries.flatMap(({ operation, problem }) => {
    const line = QUEUED_LINES[operation.type]?.(operation, user.displayName)
    return line && !problem && !stored.some(({ id }) => id === line.id) ? { ...line, remark: 'not sent yet' } : []
  })
  const lines = [...stored, ...unsent].sort((a, b) => a.at.localeCompare(b.at))
  const how = (method) => format.doorLeadsWith === 'scan' && METHODS[method]
  return (
    <Card title="History">
      {lines.map(({ id, at, icon, text, method, remark }) => (
        <Fact
          key={id}
          icon={icon}
          variant="body"
          color={COLOR.ink}
          note={[formatWhen(at, zone, doors.now()), how(method), remark].filter(Boolean).join(' · ')}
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
