// Does a browser's background work for the app, in an order that keeps the first screen quick.
import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'
import { useSession } from '../context/SessionContext.jsx'
import { useHoldUpdate } from '../hooks/useHoldUpdate.js'
import { useStore } from '../hooks/useStore.js'
import { keepOffline, keepStoredData } from '../services/webPage'
import { innerScript, loadInnerScript } from './innerScript'

// Every other screen is somebody's work in progress.
const RESTING_SCREENS = ['Events', 'Dashboard']

export default function WebPageWork() {
  const container = useContext(NavigationContainerRefContext)
  const signedIn = Boolean(useSession().user)
  const { screens } = useStore(innerScript)
  const [resting, setResting] = useState(false)
  useHoldUpdate(!resting)

  useEffect(
    () => container.addListener('state', () => setResting(RESTING_SCREENS.includes(container.getCurrentRoute()?.name))),
    [container],
  )
  useEffect(() => void loadInnerScript(), [])
  useEffect(() => void (screens && keepOffline()), [screens])
  useEffect(() => void (signedIn && keepStoredData()), [signedIn])
  return null
}
