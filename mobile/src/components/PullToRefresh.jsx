// A list's `refreshControl`, which spins until `onRefresh()` settles.
import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { COLOR } from '../constants/tokens.js'

export default function PullToRefresh({ onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false)
  function refresh() {
    setRefreshing(true)
    onRefresh().finally(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={COLOR.indigo}
      colors={[COLOR.indigo]}
    />
  )
}
