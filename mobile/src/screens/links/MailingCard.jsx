// One mailing: what it says, to whom and when, how far it has come, and what can be done about it.
import { StyleSheet, View } from 'react-native'
import { MAILING_KINDS } from '@organizer/shared/mailings.js'
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatDateTime, zoneLabel } from '@organizer/shared/times.js'
import Bar from '../../components/Bar.jsx'
import ButtonRow from '../../components/ButtonRow.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Fact from '../../components/Fact.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useMailingActions } from '../../hooks/links/useMailingActions.js'
import { useOpener } from '../../hooks/useOpener.js'
import { audienceLabels } from '../../utils/links/mailOffers.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'

const STATES = {
  scheduled: { label: 'Scheduled', tone: 'indigo', icon: 'clock' },
  sending: { label: 'Sending', tone: 'cyan', icon: 'send' },
  paused: { label: 'Paused', tone: 'amber', icon: 'pause' },
  stopped: { label: 'Stopped', tone: 'grey', icon: 'slash' },
}

function tagOf({ state, cause, sent, failed }) {
  if (cause === 'changed') return { ...STATES.stopped, label: 'Taken back' }
  if (state !== 'done') return STATES[state]
  if (failed > 0) return { label: sent > 0 ? 'Partly sent' : 'Failed', tone: 'red', icon: 'alert-circle' }
  return sent > 0 ? { label: 'Sent', tone: 'green', icon: 'check' } : { label: 'Nobody to send to', tone: 'grey' }
}

const ADVICE = {
  address: 'Correct a mistyped address under Check-in first.',
  message: 'The mail server refused the message itself, not the address.',
  too_many: 'An address with over 1,000 tickets cannot be mailed. Its links are in the exported list.',
}

function Failures({ failed, failures }) {
  const unlisted = failed > failures.length ? ` and ${failed - failures.length} more` : ''
  const advice = Object.keys(ADVICE).filter((cause) => failures.some((failure) => failure.cause === cause))
  return (
    <Callout
      tone="amber"
      title={`Mail to ${counted(failed, 'address', 'addresses')} failed`}
      text={[
        `${failures.map(({ email }) => email).join(', ')}${unlisted}.`,
        ...advice.map((cause) => ADVICE[cause]),
      ].join(' ')}
    />
  )
}

function Counts({ sent, total, waiting, failed, stopped }) {
  const rest = Object.entries({ waiting, failed, stopped }).filter(([, count]) => count > 0)
  return (
    <View style={styles.lines}>
      <Bar label="Sent" part={sent} whole={total} color={COLOR.green} />
      {rest.length > 0 && (
        <Copy variant="small" quiet>
          {rest.map(([word, count]) => `${formatCount(count)} ${word}`).join(' · ')}
        </Copy>
      )}
    </View>
  )
}

function Actions({ mailing, title }) {
  const { stop, retry } = useMailingActions(mailing)
  const open = useOpener({ anew: mailing.id })
  const { kind, state, failed, outdated, cause } = mailing
  const waits = state !== 'done' && state !== 'stopped'
  const retryLabel = { paused: 'Try now', stopped: 'Resume', done: failed > 0 && 'Retry' }[state]
  const buttons = [
    retryLabel && !outdated && { label: retryLabel, ...retry },
    // The change that took news back has offered its own.
    cause === 'changed' && !MAILING_KINDS[kind].isNews && { label: 'Write anew', onPress: open('NewMailing') },
    waits && { label: 'Stop', tone: 'red', ...stop },
  ].filter(Boolean)
  return <ButtonRow buttons={buttons.map((button) => ({ ...button, name: `${button.label}: ${title}` }))} />
}

export default function MailingCard({ mailing }) {
  const { format, zone, ended } = useEvent()
  const { kind, to, ticketId, note, sendAt, state, message, total, failed, delayed } = mailing
  const title = ticketId ? 'One attendee’s link' : MAILING_KINDS[kind].title
  return (
    <Card>
      <Row spread wrap>
        <Copy variant="strong" role="heading">
          {title}
        </Copy>
        <Tag {...tagOf(mailing)} />
      </Row>
      {note && <Copy>{note}</Copy>}
      <View style={styles.lines}>
        {!ticketId && <Fact icon="users">{audienceLabels(format)[to]}</Fact>}
        <Fact icon="calendar" note={zone !== PHONE_ZONE && zoneLabel(zone)}>
          {formatDateTime(sendAt, zone)}
        </Fact>
        {state === 'stopped' && <Fact icon="info">{message}</Fact>}
        {state === 'sending' && delayed > 0 && (
          <Fact icon="info">{`The mail server has put off ${counted(delayed, 'mail')}, to be tried again.`}</Fact>
        )}
      </View>
      {total > 0 && <Counts {...mailing} />}
      {state === 'paused' && (
        <Callout tone="amber" title={message} text="Nobody is dropped. It carries on by itself." />
      )}
      {failed > 0 && <Failures {...mailing} />}
      {!ended && <Actions mailing={mailing} title={title} />}
    </Card>
  )
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs } })
