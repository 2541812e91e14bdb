// Gives a screen its event, or says why the user can no longer open it.
import { SafeAreaView } from 'react-native-safe-area-context'
import { can } from '@organizer/shared/permissions.js'
import BlankSlate from '../components/BlankSlate.jsx'
import Loaded from '../components/Loaded.jsx'
import Page from '../components/Page.jsx'
import EventProvider from '../context/EventContext.jsx'
import { useEvents } from '../queries/events.js'
import { useNow } from '../hooks/useNow.js'
import BackToEvents from './BackToEvents.jsx'

const GONE = {
  title: 'This event is no longer open to you',
  text: 'It was deleted, or you were removed from its team.',
}
const NOT_ALLOWED = { title: 'Your role does not allow this', text: 'Ask the event’s Owner if you need it.' }

export default function EventGate({ eventId, needs = 'viewEvent', children }) {
  const now = useNow()
  const query = useEvents({ refetchOnMount: false })
  const event = query.data?.events.find(({ id }) => id === eventId)
  if (event && can(event.role, needs)) {
    return (
      <EventProvider event={event} now={now}>
        {children}
      </EventProvider>
    )
  }
  return (
    <Page top={<SafeAreaView edges={['top']} />}>
      <Loaded query={query} what="the event">
        {() => <BlankSlate icon="lock" {...(event ? NOT_ALLOWED : GONE)} />}
      </Loaded>
      <BackToEvents />
    </Page>
  )
}
