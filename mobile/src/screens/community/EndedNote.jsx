// Says why a list can no longer be changed.
import Callout from '../../components/Callout.jsx'
import { useEvent } from '../../context/EventContext.jsx'

export default function EndedNote({ text }) {
  return useEvent().ended && <Callout tone="grey" icon="lock" title="This event has ended" text={text} />
}
