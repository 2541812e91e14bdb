// Offers the announcement of a change of plan, or says that it has been made. `since` is the time of the change.
import { toMillis } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import { useEvent } from '../../context/EventContext.jsx'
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
  const made = useAnnouncements().data?.announcements.find(
    ({ title, body, sendAt }) => toMillis(sendAt) >= Number(since) && (title === draft.title || body === draft.body),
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
