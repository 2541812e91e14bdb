// Who changes and how, and who is new.
import { formatMoney } from '@organizer/shared/money.js'
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatDateTime } from '@organizer/shared/times.js'
import { useEvent } from '../../context/EventContext.jsx'
import Lines from './Lines.jsx'

const LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  company: 'Company',
  countryCode: 'Country',
  orderId: 'Order',
  buyerName: 'Buyer',
  buyerEmail: 'Buyer’s e-mail',
  note: 'Note',
  ticketTypeId: 'Ticket type',
  pricePaidMinor: 'Price',
  soldAt: 'Sold',
  altCode: 'Barcode',
  status: 'Status',
}
const STATUS_TAGS = { cancelled: { label: 'Not valid', tone: 'red' }, valid: { label: 'Valid', tone: 'green' } }

// The server lists only so many.
const countOf = (listed, total) =>
  (listed.length < total ? `First ${formatCount(listed.length)} of ` : '') + counted(total, 'ticket')

export default function PeopleChanges({ report: { changes, updated, newPeople, added } }) {
  const { zone } = useEvent()

  function shown(field, value) {
    if (value === null) return 'none'
    if (field === 'pricePaidMinor') return formatMoney(value.minor, value.currency)
    return field === 'soldAt' ? formatDateTime(value, zone) : value
  }
  const describeChange = ({ name, fields, passesOn }) => ({
    label: name,
    details: fields.map(({ field, from, to }) => `${LABELS[field]}: ${shown(field, from)} → ${shown(field, to)}`),
    tag: passesOn
      ? { label: 'Passes on', tone: 'amber' }
      : STATUS_TAGS[fields.find(({ field }) => field === 'status')?.to],
  })
  const describeNew = ({ name, email, ticketType, status }) => ({
    label: name,
    details: [[ticketType, email !== name && email].filter(Boolean).join(' · ')],
    tag: status === 'cancelled' && STATUS_TAGS.cancelled,
  })
  return (
    <>
      <Lines title="Who changes" note={countOf(changes, updated)} items={changes} describe={describeChange} />
      <Lines title="Who is new" note={countOf(newPeople, added)} items={newPeople} describe={describeNew} />
    </>
  )
}
