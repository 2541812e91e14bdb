// Says where announcements show while the server has no push sender.
import Callout from '../../components/Callout.jsx'
import { useEvent } from '../../context/EventContext.jsx'

export default function SenderNote({ query }) {
  const { format } = useEvent()
  if (!query.data?.localSender) return null
  return (
    <Callout
      tone="amber"
      icon="bell-off"
      title="No phone gets a notification"
      text={`Attendees read announcements on the page that their ${format.words.link} opens.`}
    />
  )
}
