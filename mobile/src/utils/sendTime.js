// Reads a form's choice between now and a set time.
import { z } from 'zod'
import { fromWallTime, toIso } from '@organizer/shared/times.js'

/** The API's `rules` for a form that has `later` and a wall time `sendAt`. The output's `sendAt` is an instant or null. */
export function withSendTime(rules, zone) {
  return z
    .any()
    .transform(({ later, sendAt, ...values }, context) => {
      const at = later && sendAt ? fromWallTime(sendAt, zone) : null
      const message = sendAt ? 'The clocks skip this time. Choose another.' : 'Choose a date and time'
      if (later && at === null) context.addIssue({ code: 'custom', path: ['sendAt'], message })
      return { ...values, sendAt: toIso(at) }
    })
    .pipe(rules)
    .transform((fields) => ({ ...fields, sendAt: toIso(fields.sendAt) }))
}
