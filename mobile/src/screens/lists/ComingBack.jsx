// The refunded tickets that a list calls valid. Each comes back only when it is ticked.
import { counted } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import SwitchRow from '../../components/SwitchRow.jsx'

/** `restore` is true for all of them, or their lines. */
export default function ComingBack({ people, restore = [], onChange }) {
  if (people.length === 0) return null
  const ticked = new Set(restore === true ? people.map(({ line }) => line) : restore)
  const tick = (line, on) => onChange(on ? [...ticked, line] : [...ticked].filter((other) => other !== line))
  return (
    <Section title="Refunded earlier" note={counted(people.length, 'ticket')}>
      <Card>
        <Copy variant="small" quiet>
          This list calls them valid, but it may be older than their refund. They stay cancelled unless you tick them.
        </Copy>
        {people.length > 1 && (
          <SwitchRow label="Make all valid again" value={restore === true} onChange={(on) => onChange(on || [])} />
        )}
        <ShortList items={people} what="refunded tickets">
          {({ id, line, name }) => (
            <SwitchRow
              key={id}
              label={name}
              hint={`Line ${line}`}
              value={ticked.has(line)}
              onChange={(on) => tick(line, on)}
            />
          )}
        </ShortList>
      </Card>
    </Section>
  )
}
