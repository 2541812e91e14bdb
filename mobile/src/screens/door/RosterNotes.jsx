// Says when this phone's roster is unfinished, knows more than the server, or is not kept across a restart.
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useStore } from '../../hooks/useStore.js'

/** `state` is the door's. */
export default function RosterNotes({ state }) {
  const { online } = useStore(useSession().api.connection)
  const { loaded, complete, stored, removed, remembered, counts } = state
  const soFar = `This phone has ${counted(counts.valid + counts.cancelled, 'ticket')} so far.`
  if (removed)
    return <Callout tone="amber" icon="lock" text="You are no longer in this event, so its list is off this phone." />
  return (
    <>
      {loaded && !complete && (
        <Callout
          tone={online ? 'indigo' : 'amber'}
          icon="download-cloud"
          title={online ? 'Downloading the list' : 'The list is incomplete'}
          text={online ? soFar : `${soFar} The rest comes when there is a network.`}
        />
      )}
      {remembered > 0 && (
        <Callout
          tone="amber"
          icon="rotate-ccw"
          title="The server was restored from a backup"
          text={`It still lacks ${counted(remembered, 'check-in')} that this phone counts. Bring every door’s phone online, and they come back.`}
        />
      )}
      {!stored && (
        <Callout
          tone="amber"
          icon="hard-drive"
          text="The list does not fit this phone’s storage, so keep the app open while offline. Check-ins are still saved."
        />
      )}
    </>
  )
}
