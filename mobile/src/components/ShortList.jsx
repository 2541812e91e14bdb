// The first few of many items, with a button for more, so that a list of thousands stays light.
import { useState } from 'react'
import { formatCount } from '@organizer/shared/text.js'
import SoftButton from './SoftButton.jsx'

const STEP = 50

/** `children` draws one item, with its key. `what` names the items for screen readers. */
export default function ShortList({ items, what, first = 5, children }) {
  const [limit, setLimit] = useState(first)
  const left = items.length - limit
  return (
    <>
      {items.slice(0, limit).map(children)}
      {left > 0 && (
        <SoftButton
          label={left > STEP ? `Show ${STEP} more of ${formatCount(left)}` : `Show ${left} more`}
          name={`Show more ${what}`}
          icon="chevron-down"
          tone="grey"
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  )
}
