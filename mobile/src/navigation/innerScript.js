// On a phone the inner screens are part of the one bundle.
import { createStore } from '../utils/store.js'
import * as screens from './innerScreens.js'

export const innerScript = createStore({ screens, failed: false })

export function loadInnerScript() {}
