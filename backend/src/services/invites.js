// How long an invite lasts.
import { DAY } from '../../../shared/src/times.js'

export const INVITE_LIFETIME = 7 * DAY
