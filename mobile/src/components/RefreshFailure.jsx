// Says that the data on screen could not be refreshed, and why.
import Callout from './Callout.jsx'

export default function RefreshFailure({ query }) {
  if (!query.error || query.data === undefined) return null
  const action = { label: 'Try again', busy: query.isFetching, onPress: () => query.refetch() }
  return <Callout tone="amber" title="This may be out of date" text={query.error.message} action={action} />
}
