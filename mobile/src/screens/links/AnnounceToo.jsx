// Offers the announcement of a change of plan, or says that it has been made. `since` is the time of the change.
import { toMillis } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useOpener } from '../../hooks/useOpener.js'
import { useAnnouncements } from '../../queries/announcements.js'
import { changeOfPlan } from '../../utils/changeOfPlan.js'

const DONE = {
  sent: { tone: 'green', title: 'Announced' },
  scheduled: { title: 'The announcement is scheduled' },
  failed: { tone: 'amber', title: 'Announced, but not pushed to every phone' },
}

export default function AnnounceToo({ news, since }) {
  const { draft } = changeOfPlan(news, useEvent().event)
  const open = useOpener({ news, since })
  const { user } = useSession()
  // The draft may have been reworded, so whatever this user has announced since the change counts too.
  const tellsOfIt = ({ title, body, state, createdBy }) =>
    title === draft.title || body === draft.body || (createdBy === user.id && state !== 'scheduled')
  const made = useAnnouncements().data?.announcements.find(
    (announcement) => toMillis(announcement.sendAt) >= Number(since) && tellsOfIt(announcement),
  )
  if (made) return <Callout {...DONE[made.state]} text={made.title} />
  return (
    <Card>
      <MenuRow
        icon="bell"
        label="Announce it too"
        detail="The announcement is ready to send"
        onPress={open('Compose')}
      />
    </Card>
  )
}
