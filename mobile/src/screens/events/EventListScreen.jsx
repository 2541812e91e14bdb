// The user's events and invites.
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Copy from '../../components/Copy.jsx'
import Hero from '../../components/Hero.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Section from '../../components/Section.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'
import { useRefreshOnFocus } from '../../hooks/events/useRefreshOnFocus.js'
import { useStore } from '../../hooks/useStore.js'
import { useEvents } from '../../queries/events.js'
import { countEntries } from '../../services/door/queue.js'
import EventSummary from './EventSummary.jsx'
import { AcceptFooter, ExpiredInvites, OpenInvites, OthersInvite } from './Invites.jsx'

// Nothing tells this screen of a new invite or of others' check-ins.
const REFRESH_MS = 10_000

const causeOf = (error) => error.message.split('.')[0]

function UnsentWork({ events, navigation }) {
  const queues = useStore(useSession().doors.queues)
  return Object.entries(queues).map(([eventId, entries]) => {
    const { unsent, attention } = countEntries(entries)
    const name = events.find((event) => event.id === eventId)?.name ?? 'an event that you have left'
    const title =
      attention > 0
        ? `${counted(attention, 'action needs', 'actions need')} attention`
        : `${counted(unsent, 'action')} not sent yet`
    const action = { label: 'Review', onPress: () => navigation.navigate('DoorHistory', { eventId }) }
    return (
      entries.length > 0 && (
        <Callout
          key={eventId}
          tone="amber"
          icon="upload-cloud"
          title={title}
          text={`On this phone, for ${name}.`}
          action={action}
        />
      )
    )
  })
}

function EventGroup({ title, events, navigation }) {
  if (events.length === 0) return null
  return (
    <Section title={title} note={counted(events.length, 'event')}>
      {events.map((event) => (
        <EventSummary
          key={event.id}
          event={event}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      ))}
    </Section>
  )
}

export default function EventListScreen({ navigation, route }) {
  const { user } = useSession()
  const query = useRefreshOnFocus(useEvents({ refetchOnMount: false, refetchInterval: useIsFocused() && REFRESH_MS }))
  const [chosenId, setChosenId] = useState(null)
  const invite = query.data?.invites.find(({ id }) => id === chosenId) ?? query.data?.invites[0]

  const create = { label: 'Create Event', icon: 'plus', onPress: () => navigation.navigate('NewEvent') }
  const hero = (
    <Hero>
      <Copy variant="hero" color={COLOR.onAccent} numberOfLines={2}>
        Hello, {user.displayName}
      </Copy>
      <Copy color={COLOR.onAccent}>{user.email}</Copy>
    </Hero>
  )

  function renderList({ events, invites, expiredInvites }) {
    const byStart = [...events].sort((a, b) => a.startAt.localeCompare(b.startAt))
    return (
      <>
        {query.error && (
          <Callout
            tone="amber"
            icon="wifi-off"
            text={`${causeOf(query.error)}. These are the events saved on this phone.`}
          />
        )}
        <UnsentWork events={events} navigation={navigation} />
        <OthersInvite link={route.params} onSettings={() => navigation.navigate('Settings')} />
        <ExpiredInvites invites={expiredInvites} />
        <OpenInvites invites={invites} chosen={invite} onChoose={setChosenId} />
        <EventGroup
          title="Your events"
          events={byStart.filter((event) => event.status !== 'ended')}
          navigation={navigation}
        />
        <EventGroup
          title="Past events"
          events={byStart.filter((event) => event.status === 'ended').reverse()}
          navigation={navigation}
        />
        {invite && <SoftButton {...create} />}
        {!invite && events.length === 0 && (
          <BlankSlate
            icon="calendar"
            title="No events yet"
            text="Create one and you are its Owner. Invites from other organizers show up here too."
          >
            <MainButton {...create} />
          </BlankSlate>
        )}
      </>
    )
  }

  const footer = invite ? <AcceptFooter invite={invite} /> : query.data?.events.length > 0 && <MainButton {...create} />
  return (
    <Page top={hero} onRefresh={query.refetch} footer={footer}>
      <Loaded query={query} what="your events">
        {renderList}
      </Loaded>
    </Page>
  )
}
