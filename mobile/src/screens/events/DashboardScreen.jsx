// An event's live figures, and the way to everything else in it.
import { eventTimes } from '@organizer/shared/formats.js'
import { formatWhen } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Hero from '../../components/Hero.jsx'
import Loaded from '../../components/Loaded.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import Shortcuts from './Shortcuts.jsx'
import Tag from '../../components/Tag.jsx'
import { EVENT_STATUS } from '../../constants/messages.js'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useEventLifecycle } from '../../hooks/events/useEventLifecycle.js'
import { useNow } from '../../hooks/useNow.js'
import { useOpener } from '../../hooks/useOpener.js'
import { useStore } from '../../hooks/useStore.js'
import { useFigures } from '../../queries/figures.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'
import AttendanceFigures from './AttendanceFigures.jsx'
import DoorFigures from './DoorFigures.jsx'
import FirstTickets from './FirstTickets.jsx'
import ManageMenu from './ManageMenu.jsx'
import MeetingCard from './MeetingCard.jsx'
import SalesFigures from './SalesFigures.jsx'

function EventHero({ overlapped }) {
  const { event, format, ended } = useEvent()
  const times = eventTimes(event, PHONE_ZONE)
  return (
    <Hero gradient={format.gradient} overlapped={overlapped}>
      <Row wrap>
        <Tag label={format.label} icon={format.icon} onGradient />
        <Tag {...EVENT_STATUS[ended ? 'ended' : event.status]} onGradient />
      </Row>
      <Copy variant={event.name.length > 20 ? 'figure' : 'hero'} color={COLOR.onAccent} role="heading">
        {event.name}
      </Copy>
      <Fact icon="calendar" variant="body" color={COLOR.onAccent} note={times.note}>
        {times.main}
      </Fact>
      {event.venue && (
        <Fact icon="map-pin" variant="body" color={COLOR.onAccent}>
          {event.venue}
        </Fact>
      )}
    </Hero>
  )
}

function DoorShortcuts({ navigation }) {
  const { format, may } = useEvent()
  const open = useOpener()
  const lead = {
    scan: { label: 'Scan', icon: 'maximize', onPress: open('Scanner') },
    search: {
      label: format.words.absent,
      icon: 'user-x',
      onPress: () => navigation.navigate('CheckIn', { start: 'list', filter: 'absent' }),
    },
  }
  const lists = may('manageLinks') && format.joinsByLink
  const shortcuts = [
    lead[format.doorLeadsWith],
    { label: 'Walk-in', icon: 'user-plus', tone: 'green', onPress: open('WalkIn') },
    lists
      ? { label: 'Mails', icon: 'mail', tone: 'cyan', onPress: open('Mailings') }
      : {
          label: 'Search',
          icon: 'search',
          tone: 'cyan',
          onPress: () => navigation.navigate('CheckIn', { start: 'search', filter: 'all' }),
        },
    may('editEvent') && { label: 'Edit', icon: 'edit-2', tone: 'pink', onPress: open('EditEvent') },
  ]
  return <Shortcuts shortcuts={shortcuts.filter(Boolean)} />
}

function EndedNote() {
  const { may } = useEvent()
  const { reopen } = useEventLifecycle()
  const action = may('editEvent') && { label: 'Reopen event', ...reopen }
  return (
    <Callout
      tone="grey"
      icon="lock"
      title="This event has ended"
      text="It is read-only, but for the gallery."
      action={action}
    />
  )
}

function OutdatedNote({ updatedAt }) {
  return (
    <Callout
      tone="amber"
      icon="wifi-off"
      title={`Last updated ${formatWhen(updatedAt, PHONE_ZONE, useNow())}`}
      text="The server cannot be reached. Check-in still works, and is sent when it is back."
    />
  )
}

export default function DashboardScreen({ navigation }) {
  const { format, ended, may } = useEvent()
  const figures = useFigures()
  const { online } = useStore(useSession().api.connection)
  const outdated = figures.data && (!online || figures.error)

  return (
    <Page top={<EventHero overlapped={!ended} />} onRefresh={figures.refetch}>
      {ended ? <EndedNote /> : <DoorShortcuts navigation={navigation} />}
      {outdated && <OutdatedNote updatedAt={figures.dataUpdatedAt} />}
      {format.joinsByLink && <MeetingCard />}
      <Loaded query={figures} what="the figures">
        {({ attendance, sales, doors }) => (
          <>
            {attendance.valid === 0 && !ended && <FirstTickets />}
            <AttendanceFigures attendance={attendance} />
            {may('viewSales') && doors && <DoorFigures doors={doors} />}
            {may('viewSales') && sales && <SalesFigures sales={sales} />}
          </>
        )}
      </Loaded>
      {may('transferLists') && <ManageMenu />}
    </Page>
  )
}
