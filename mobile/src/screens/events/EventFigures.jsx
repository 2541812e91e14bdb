// An event card's bars: tickets sold, for those who may see sales, and people present.
import { sumBy } from 'es-toolkit'
import { formatOf } from '@organizer/shared/formats.js'
import { formatCount } from '@organizer/shared/text.js'
import Bar from '../../components/Bar.jsx'
import { COLOR } from '../../constants/tokens.js'

const outOf = (part, whole) => ({ part, whole, text: `${formatCount(part)}/${formatCount(whole)}` })

/** An event that the phone stored before it had figures shows none. */
export default function EventFigures({ event }) {
  const { sold = null, valid = 0, checkedIn } = event.figures ?? {}
  const capacity = sumBy(event.ticketTypes, (type) => type.capacity)
  return (
    <>
      {sold !== null && <Bar label="Sold" {...outOf(sold, capacity)} />}
      {valid > 0 && <Bar label={formatOf(event).words.present} color={COLOR.green} {...outOf(checkedIn, valid)} />}
    </>
  )
}
