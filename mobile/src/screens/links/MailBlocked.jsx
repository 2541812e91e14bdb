// Says which setting keeps the event from mailing, if one does.
import Callout from '../../components/Callout.jsx'

export default function MailBlocked({ blocked }) {
  if (!blocked) return null
  const text = `${blocked.message} Meanwhile, each link is in the exported list.`
  return <Callout tone="amber" title="Links cannot be e-mailed yet" text={text} />
}
