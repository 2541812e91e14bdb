// The form of a new announcement, or of one that has not gone out.
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { announcementSchema } from '@organizer/shared/schemas/announcements.js'
import { formatDateTime, HOUR, toWallTime, zoneLabel } from '@organizer/shared/times.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useAnnouncementChanges } from '../../queries/announcements.js'
import { changeOfPlan } from '../../utils/changeOfPlan.js'
import { withSendTime } from '../../utils/sendTime.js'
import { useCreateKey } from '../useCreateKey.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useNow } from '../useNow.js'
import { useSchemaForm } from '../useSchemaForm.js'

const WORDS = ['title', 'body', 'topic', 'sessionName']
const FIRST_TRY_SENT =
  'Your first try went through, so attendees have the earlier words. Send this only if they need a second announcement.'

function outcome({ state, sending, sendAt, repeated }, { later, zone }) {
  if (state === 'failed') return 'It is on attendees’ pages, but not every phone was notified. You can re-send it.'
  const once = repeated && 'Your first try went through, so it is announced once.'
  if (later && state === 'scheduled' && !sending)
    return [once, `Scheduled for ${formatDateTime(sendAt, zone)}, ${zoneLabel(zone)}.`].filter(Boolean).join(' ')
  return once || (state === 'sent' ? 'Announcement sent.' : 'The announcement is going out.')
}

/** Takes the `announcement` to edit, or the `news` of a change of plan and the revision `since` which it holds. */
export function useCompose({ announcement, news, since }) {
  const { event, zone } = useEvent()
  const changes = useAnnouncementChanges()
  const once = useCreateKey()
  const navigation = useNavigation()
  const notify = useNotice()
  const now = useNow()
  const [defaultValues] = useState(() => {
    const draft = announcement ?? (news ? changeOfPlan(news, event).draft : {})
    const { title = '', body = '', topic = 'general', sessionName, state, sendAt } = draft
    const later = state === 'scheduled'
    const wallTime = toWallTime(later ? sendAt : now + HOUR, zone)
    return { title, body, topic, sessionName: sessionName ?? '', later, sendAt: wallTime }
  })
  // A change of plan has one key however often this screen is opened, so that it is announced once.
  const newsKey = useRef(news && `news-${since}`)

  async function create(fields) {
    const made = await once((createKey) => changes.create(fields, newsKey.current ?? createKey))
    newsKey.current = null
    if (!made.repeated) return made
    if (made.state === 'scheduled' && made.editable) return { ...(await changes.update(made, fields)), repeated: true }
    if (WORDS.some((name) => made[name] !== fields[name])) throw new Error(FIRST_TRY_SENT)
    return made
  }

  const form = useSchemaForm({
    schema: withSendTime(announcementSchema(event, now), zone),
    defaultValues,
    async onValid(fields) {
      const saved = await (announcement ? changes.update(announcement, fields) : create(fields))
      notify(outcome(saved, { later: fields.sendAt !== null, zone }))
      leave(() => navigation.goBack())
    },
  })
  const leave = useLeaveGuard(form.formState.isDirty)
  return form
}
