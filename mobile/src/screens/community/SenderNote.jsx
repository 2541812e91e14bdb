// Says so while the server's push sender is the local one.
import Callout from '../../components/Callout.jsx'

export default function SenderNote({ query }) {
  if (!query.data?.localSender) return null
  return (
    <Callout
      tone="amber"
      icon="bell-off"
      title="No phone gets a notification"
      text="This server uses the local sender, which only counts them. Attendees read announcements on their ticket page."
    />
  )
}
