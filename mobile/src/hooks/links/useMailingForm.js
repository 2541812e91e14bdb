// The form of a new mailing.
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { AUDIENCES } from '@organizer/shared/mailings.js'
import { mailingSchema } from '@organizer/shared/schemas/mailings.js'
import { counted } from '@organizer/shared/text.js'
import { formatDateTime, HOUR, toMillis, toWallTime } from '@organizer/shared/times.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { useMailingChanges } from '../../queries/mailings.js'
import { changeOfPlan } from '../../utils/changeOfPlan.js'
import { mailOffers } from '../../utils/links/mailOffers.js'
import { withSendTime } from '../../utils/sendTime.js'
import { useCreateKey } from '../useCreateKey.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useNow } from '../useNow.js'
import { useSchemaForm } from '../useSchemaForm.js'

// Where the form starts from: a change of plan, a mailing to write anew, or one of the timeline's offers.
function startingPoint({ news, anew, offer, to }, { event, mailings, now }) {
  if (news) return changeOfPlan(news, event)
  const old = mailings.find(({ id }) => id === anew)
  if (old) return { ...old, at: toMillis(old.sendAt) > now ? old.sendAt : undefined }
  return (
    mailOffers({ event, mailings, now }).find(({ kind }) => kind === offer) ?? {
      to: AUDIENCES.find((name) => name === to),
    }
  )
}

// An earlier mailing that those whom this one goes to already have, or will get.
function findTwin(mailings, { kind, to, note, sendAt }) {
  const reaches = (other) => other.sent + other.waiting > 0 || other.state === 'scheduled'
  const alike = (other) => other.kind === kind && other.note === note && !other.ticketId && !other.outdated
  const sameTime = (other) => (other.state === 'scheduled' ? other.sendAt === sendAt : !sendAt)
  return to === 'unsent' ? undefined : mailings.find((other) => reaches(other) && alike(other) && sameTime(other))
}

function againQuestion({ state, sent, waiting }) {
  const text =
    state === 'scheduled'
      ? 'The same mail is already scheduled for that time.'
      : `The same mail has gone or is going to ${counted(sent + waiting, 'address', 'addresses')}.`
  return { title: 'Send it again?', text, yes: 'Send again' }
}

function outcome({ repeated, mailing }, zone) {
  if (repeated) return 'Your first try had gone through, so nothing was added. Check its note below.'
  if (mailing.state === 'scheduled') return `Scheduled for ${formatDateTime(mailing.sendAt, zone)}.`
  return mailing.total > 0 ? 'The mails are going out.' : 'Nobody was in that group, so nothing was sent.'
}

/** Gives the form, for the screen's `params` and the event's `mailings`. */
export function useMailingForm(params, mailings) {
  const { event, zone } = useEvent()
  const { create } = useMailingChanges()
  const once = useCreateKey()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const notify = useNotice()
  const now = useNow()
  const [{ kind = 'links', to = 'all', note, at }] = useState(() => startingPoint(params, { event, mailings, now }))

  // After a try, the twin may be that very try, which the create key takes care of.
  const tried = useRef(false)

  const form = useSchemaForm({
    schema: withSendTime(mailingSchema(event, now), zone),
    defaultValues: { kind, to, note: note ?? '', later: Boolean(at), sendAt: toWallTime(at ?? now + HOUR, zone) },
    async onValid(fields) {
      const twin = !tried.current && findTwin(mailings, fields)
      if (twin && !(await confirm(againQuestion(twin)))) return
      tried.current = true
      notify(outcome(await once((createKey) => create(fields, createKey)), zone))
      const { news, since } = params
      leave(() => navigation.popTo('Mailings', { eventId: event.id, ...(news && { news, since }) }))
    },
  })
  const leave = useLeaveGuard(Boolean(form.formState.dirtyFields.note))
  return form
}
