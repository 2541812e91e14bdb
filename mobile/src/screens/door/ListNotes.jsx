// Says when this phone's list is unfinished, or is not kept across a restart.
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useStore } from '../../hooks/useStore.js'

/** `state` is the door's. */
export default function ListNotes({ state }) {
  const { online } = useStore(useSession().api.connection)
  const { loaded, complete, stored, counts } = state
  const soFar = `This phone has ${counted(counts.valid + counts.cancelled, 'ticket')} so far.`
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
      {!stored && (
        <Callout
          tone="amber"
          icon="hard-drive"
          text="The list does not fit this phone’s storage, so keep the app open while offline. Scans are still saved."
        />
      )}
    </>
  )
}
