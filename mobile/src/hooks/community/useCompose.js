// The form of a new announcement, or of one that has not gone out.
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { z } from 'zod'
import { announcementSchema } from '@organizer/shared/schemas/announcements.js'
import { formatDateTime, fromWallTime, HOUR, toIso, toWallTime } from '@organizer/shared/times.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useSession } from '../../context/SessionContext.jsx'
import { useAnnouncements } from './useAnnouncements.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useNow } from '../useNow.js'
import { useSchemaForm } from '../useSchemaForm.js'

// The form holds a wall time in the zone, which counts only when the announcement is for later.
function formSchema({ event, zone, now, later }) {
  const rules = announcementSchema(event, now)
  const scheduled = z
    .string()
    .min(1, 'Choose a date and time')
    .transform((wallTime) => toIso(fromWallTime(wallTime, zone)))
    .pipe(z.string('The clocks skip this time. Choose another.'))
    .pipe(rules.shape.sendAt)
  return rules.extend({ sendAt: later ? scheduled : z.string().transform(() => null) })
}

function outcome({ state, sending, sendAt }, { later, zone }) {
  if (state === 'failed') return 'The announcement could not be sent. Re-send it from Announcements.'
  if (state === 'sent') return 'Announcement sent.'
  return later && !sending ? `Scheduled for ${formatDateTime(sendAt, zone)}.` : 'The announcement is going out.'
}

/** Takes the `announcement` to edit or a `draft` to start from. Gives the `form`, `later`, `setLater` and the `list`. */
export function useCompose({ announcement, draft }) {
  const { api, user } = useSession()
  const { event, path, zone } = useEvent()
  const navigation = useNavigation()
  const notify = useNotice()
  const now = useNow()
  const list = useAnnouncements()
  const wasScheduled = announcement?.state === 'scheduled'
  const [later, setLater] = useState(wasScheduled)
  const { title = '', body = '', topic = 'general', sessionName } = announcement ?? draft ?? {}
  const [startTime] = useState(() => toWallTime(wasScheduled ? announcement.sendAt : now + HOUR, zone))

  // A try that got no reply may still have arrived, and attendees must not be sent it twice.
  const idsBeforeFirstTry = useRef(null)
  async function create(fields) {
    if (idsBeforeFirstTry.current) {
      const { data } = await list.refetch({ throwOnError: true })
      const arrived = data.announcements.find(
        (other) =>
          !idsBeforeFirstTry.current.has(other.id) &&
          other.createdBy === user.id &&
          other.title === fields.title &&
          other.body === fields.body,
      )
      if (arrived) return arrived.state === 'scheduled' && arrived.editable ? update(arrived, fields) : arrived
    }
    idsBeforeFirstTry.current ??= new Set(list.data?.announcements.map(({ id }) => id))
    return api.post(`${path}/announcements`, fields)
  }
  const update = ({ id }, fields) => api.patch(`${path}/announcements/${id}`, fields)

  const form = useSchemaForm({
    schema: formSchema({ event, zone, now, later }),
    defaultValues: { title, body, topic, sessionName: sessionName ?? '', sendAt: startTime },
    async onValid(values) {
      const fields = { ...values, sendAt: toIso(values.sendAt) }
      const saved = await (announcement ? update(announcement, fields) : create(fields))
      notify(outcome(saved, { later, zone }))
      leave(() => navigation.goBack())
    },
  })
  const leave = useLeaveGuard(form.formState.isDirty)

  function chooseTiming(isLater) {
    setLater(isLater)
    form.clearErrors('sendAt')
  }

  return { form, later, setLater: chooseTiming, list }
}
