// Writes an announcement. Its params may name an `announcementId` to change, or the `news` of a change of plan.
import { useState } from 'react'
import { BODY_LENGTH, TITLE_LENGTH, TOPIC_LABELS } from '@organizer/shared/schemas/announcements.js'
import { formatWhen, fromWallTime, zoneLabel } from '@organizer/shared/times.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import Copy from '../../components/Copy.jsx'
import CountedField from '../../components/CountedField.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import SendTimeField from '../../components/SendTimeField.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import TextField from '../../components/TextField.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useCompose } from '../../hooks/community/useCompose.js'
import { useNow } from '../../hooks/useNow.js'
import { useAnnouncements } from '../../queries/announcements.js'
import SenderNote from './SenderNote.jsx'

const TOPICS = Object.entries(TOPIC_LABELS).map(([value, label]) => ({ value, label }))

// Above the button, since the field may have scrolled out of view.
function GoesOut({ wallTime }) {
  const { zone } = useEvent()
  const now = useNow()
  const at = fromWallTime(wallTime, zone)
  if (at === null) return null
  return (
    <Copy variant="small" quiet center>
      Goes out at {formatWhen(at, zone, now)}, {zoneLabel(zone)}
    </Copy>
  )
}

function Form({ list, ...start }) {
  const { zone } = useEvent()
  const form = useCompose(start)
  const { control } = form
  const [later, sendAt] = form.watch(['later', 'sendAt'])
  // The field that is wrong may have scrolled out of view.
  const wrong = Object.keys(form.formState.errors).length > 0 && 'Not sent. Check the fields marked in red.'

  const footer = (
    <>
      <Callout tone="red" text={form.failure ?? wrong} />
      {later && !wrong && <GoesOut wallTime={sendAt} />}
      <MainButton
        label={later ? 'Schedule' : 'Send now'}
        icon={later ? 'clock' : 'send'}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  )
  return (
    <Page footer={footer}>
      <SendTimeField control={control} zone={zone} hint="Once sent, it cannot be changed." />
      <CountedField control={control} name="title" label="Title" limit={TITLE_LENGTH} />
      <CountedField control={control} name="body" label="Message" limit={BODY_LENGTH} multiline />
      <ChoiceField control={control} name="topic" label="Topic" options={TOPICS} />
      <TextField control={control} name="sessionName" label="Session name (optional)" />
      <SenderNote query={list} />
    </Page>
  )
}

export default function ComposeScreen({ navigation, route }) {
  const { announcementId, news, since } = route.params
  const list = useAnnouncements()
  // Kept once found, so that typed words stay when it goes out or is deleted meanwhile.
  const [announcement, setAnnouncement] = useState()
  const found = list.data?.announcements.find(({ id, editable }) => id === announcementId && editable)
  if (found && !announcement) setAnnouncement(found)

  if (announcement || !announcementId) return <Form list={list} announcement={announcement} news={news} since={since} />
  return (
    <Page>
      <Loaded query={list} what="the announcement">
        {() => (
          <BlankSlate icon="bell" tone="grey" title="It can no longer be changed" text="It was sent or deleted.">
            <SoftButton label="Back to announcements" onPress={() => navigation.goBack()} />
          </BlankSlate>
        )}
      </Loaded>
    </Page>
  )
}
