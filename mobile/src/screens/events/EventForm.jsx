// The fields of an event, new or stored. The format comes first, since it decides what else is asked.
import { useMemo } from 'react'
import { OVERRUN } from '@organizer/shared/eventStatus.js'
import { FORMATS } from '@organizer/shared/formats.js'
import { fromWallTime } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import DateTimeField from '../../components/DateTimeField.jsx'
import FormatField from './FormatField.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import PickerField from '../../components/PickerField.jsx'
import Section from '../../components/Section.jsx'
import TextField from '../../components/TextField.jsx'
import { PHONE_ZONE } from '../../utils/phoneZone.js'
import { zoneOptions } from '../../utils/events/timeZones.js'
import TicketTypeCards from './TicketTypeCards.jsx'

// In the order of the screen.
const LABELS = {
  name: 'Event name',
  venue: 'Venue',
  meetingUrl: 'Meeting link',
  joinOpensMinutes: 'Joining opens',
  startAt: 'Starts',
  endAt: 'Ends',
  timeZone: 'Time zone',
  ticketTypes: 'Ticket types',
}

const OWN_FIELDS = {
  venue: { placeholder: 'Hall, street and town', hint: 'Attendees see it on their ticket.' },
  meetingUrl: {
    kind: 'url',
    placeholder: 'zoom.us/j/123',
    hint: 'From any provider, and you can add it later. Attendees reach it only by pressing Join.',
  },
  joinOpensMinutes: { kind: 'number', hint: 'Minutes before the start.', selectTextOnFocus: true },
}

function problemOf({ failure, formState }) {
  const wrong = Object.keys(LABELS).filter((name) => formState.errors[name])
  return failure ?? (wrong.length > 0 ? `Not saved yet. Check: ${wrong.map((name) => LABELS[name]).join(', ')}.` : null)
}

/**
 * `focus` names the format's field to start in. `usedTypeIds` are the ticket types that have tickets, even cancelled ones.
 * Children stand below the fields, and a `footer` replaces Save.
 */
export default function EventForm({ form, focus, usedTypeIds = [], footer, children }) {
  const [format, endAt, timeZone] = form.watch(['format', 'endAt', 'timeZone'])
  const firstZone = form.formState.defaultValues.timeZone
  const zones = useMemo(() => zoneOptions([firstZone, PHONE_ZONE]), [firstZone])
  const field = (name) => ({ control: form.control, name, label: LABELS[name] })
  const isOver = (fromWallTime(endAt, timeZone) ?? Infinity) + OVERRUN <= Date.now()

  const saveButton = (
    <>
      <Callout tone="red" text={problemOf(form)} />
      <MainButton label="Save event" icon="check" busy={form.busy} onPress={form.submit} />
    </>
  )
  return (
    <Page footer={footer || saveButton}>
      <FormatField control={form.control} name="format" />
      <TextField {...field('name')} placeholder="Spring meetup" />
      {FORMATS[format].fields.map((name) => (
        <TextField key={name} {...field(name)} {...OWN_FIELDS[name]} autoFocus={name === focus} />
      ))}
      <Section title="When">
        <DateTimeField {...field('startAt')} />
        <DateTimeField
          {...field('endAt')}
          hint={isOver && 'This is over a day ago, and an event that has ended is read-only.'}
        />
        <PickerField {...field('timeZone')} options={zones} hint="The start and end are times in this zone." />
      </Section>
      <Section title={LABELS.ticketTypes}>
        <TicketTypeCards form={form} usedTypeIds={usedTypeIds} />
      </Section>
      {children}
    </Page>
  )
}
