// Draws a query's data, or else its loading or failed state.
import BlankSlate from './BlankSlate.jsx'
import Shimmer from './Shimmer.jsx'
import SoftButton from './SoftButton.jsx'

/** `children` is a function of the data. Data that is there stays shown when a refresh fails. */
export default function Loaded({ query, what, children }) {
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Shimmer />
  return (
    <BlankSlate
      icon={query.error.reason === 'offline' ? 'wifi-off' : 'alert-circle'}
      tone="red"
      title={`Could not load ${what}`}
      text={query.error.message}
    >
      <SoftButton label="Try again" icon="refresh-cw" onPress={() => query.refetch()} />
    </BlankSlate>
  )
}
