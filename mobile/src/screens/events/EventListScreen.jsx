// The user's events and invites.
import { ROLE_LABELS } from '@organizer/shared/permissions.js'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Copy from '../../components/Copy.jsx'
import Hero from '../../components/Hero.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Section from '../../components/Section.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useEvents } from '../../queries/events.js'
import { countEntries } from '../../hooks/door/useQueueCounts.js'
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js'
import { useStore } from '../../hooks/useStore.js'
import EventSummary from './EventSummary.jsx'

function Invite({ invite, onAnswered }) {
  const { api } = useSession()
  const accept = useAction(() => api.post(`/invites/${invite.id}/accept`).finally(onAnswered))
  const action = { label: 'Accept invite', name: `Accept invite to ${invite.eventName}`, ...accept }
  return (
    <Callout
      icon="mail"
      title={invite.eventName}
      text={`You are invited as ${ROLE_LABELS[invite.role]}.`}
      action={action}
    />
  )
}

function UnsentWork({ events, navigation }) {
  const queues = useStore(useSession().doors.queues)
  return Object.entries(queues).map(([eventId, entries]) => {
    const { unsent, attention } = countEntries(entries)
    const name = events.find((event) => event.id === eventId)?.name ?? 'an event that you have left'
    const title =
      attention > 0
        ? `${counted(attention, 'operation needs', 'operations need')} attention`
        : `${counted(unsent, 'operation')} not sent yet`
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

export default function EventListScreen({ navigation }) {
  const { user } = useSession()
  const query = useRefreshOnFocus(useEvents({ refetchOnMount: false }))
  const { refetch } = query

  const create = <MainButton label="Create Event" icon="plus" onPress={() => navigation.navigate('NewEvent')} />
  const hero = (
    <Hero>
      <Copy variant="hero" color={COLOR.onAccent} numberOfLines={2}>
        Hello, {user.displayName}
      </Copy>
      <Copy color={COLOR.onAccent}>{user.email}</Copy>
    </Hero>
  )

  function renderList({ events, invites }) {
    const byStart = [...events].sort((a, b) => a.startAt.localeCompare(b.startAt))
    return (
      <>
        {query.error && (
          <Callout tone="amber" icon="wifi-off" text="No network. These are the events saved on this phone." />
        )}
        <UnsentWork events={events} navigation={navigation} />
        {invites.map((invite) => (
          <Invite key={invite.id} invite={invite} onAnswered={refetch} />
        ))}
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
        {events.length === 0 && (
          <BlankSlate
            icon="calendar"
            title="No events yet"
            text="Create one and you are its Owner. Invites from other organizers show up here too."
          >
            {create}
          </BlankSlate>
        )}
      </>
    )
  }

  return (
    <Page top={hero} onRefresh={refetch} footer={query.data?.events.length > 0 && create}>
      <Loaded query={query} what="your events">
        {renderList}
      </Loaded>
    </Page>
  )
}
