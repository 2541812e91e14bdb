// The people of earlier lists whom this one lacks, with the offer to cancel their tickets.
import { counted, fullName } from '@organizer/shared/text.js'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import Lines from './Lines.jsx'

const CHOICES = [
  { value: false, label: 'Keep their tickets' },
  { value: true, label: 'Cancel their tickets' },
]

export default function MissingPeople({ people, cancels, onChange }) {
  const { format } = useEvent()
  const describe = (person) => ({
    label: fullName(person),
    details: [person.email],
    tag: person.checkedInAt && { label: format.words.present, tone: 'green', icon: 'check' },
  })
  return (
    <Lines title="Missing from this list" note={counted(people.length, 'ticket')} items={people} describe={describe}>
      <Copy variant="small" quiet>
        An earlier list had these people. Some shops leave refunds out of an export. If this list is from another shop,
        keep them.
      </Copy>
      <Choices label="Missing people" options={CHOICES} value={cancels} onChange={onChange} />
    </Lines>
  )
}
