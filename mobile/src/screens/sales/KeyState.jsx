// Whether the event has a sales key and when it was last used, with the ways to make and to revoke one.
import { formatWhen } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import Fact from '../../components/Fact.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useShopKey } from '../../hooks/sales/useShopKey.js'
import CopyLine from './CopyLine.jsx'

export default function KeyState() {
  const { zone } = useEvent()
  const { query, key, make, revoke } = useShopKey()
  const lastSale = (at) => (at ? `Last sale: ${formatWhen(at, zone, Date.now())}` : 'No sale is on record for it yet.')
  return (
    <Loaded query={query} what="the sales key">
      {({ exists, lastSaleAt }) =>
        exists || (key && query.error) ? (
          <>
            <Fact icon="check-circle" variant="strong" color={COLOR.green} note={lastSale(lastSaleAt)}>
              A key is active
            </Fact>
            <RefreshFailure query={query} />
            {key && <CopyLine label="Sales key" value={key} />}
            {key && <Callout tone="amber" title="Copy it now" text="It is shown only this once. Keep it secret." />}
            <SoftButton label="Make another key" icon="refresh-cw" tone="grey" {...make} />
            <SoftButton label="Revoke the key" icon="slash" tone="red" {...revoke} />
          </>
        ) : (
          <>
            <Fact icon="key" variant="strong">
              No key yet
            </Fact>
            <MainButton label="Make a sales key" icon="key" {...make} />
          </>
        )
      }
    </Loaded>
  )
}
