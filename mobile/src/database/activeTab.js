// A phone runs one copy of the app, so it is always the active one.
import { createStore } from '../utils/store.js'

export const activeTab = createStore({ active: true })
