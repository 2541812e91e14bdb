// A walk-in's id, code and link follow from its temporary code. So when a phone sends it again to a server that was
// restored from a backup, the same ticket comes back, and its badge and its link still work.
import { createHmac } from 'node:crypto'
import { v4 as toUuid } from 'uuid'
import { newTicketCode } from '../../../../shared/src/codes.js'

/** The `id`, `code` and `linkToken` of a walk-in's ticket. Nobody can work them out without the signing key. */
export function walkInKeys(signingKey, eventId, tempCode) {
  let draws = 0
  const draw = (count) =>
    createHmac('sha256', signingKey).update(`walk-in ${eventId} ${tempCode} ${draws++}`).digest().subarray(0, count)
  return { id: toUuid({ random: draw(16) }), linkToken: draw(18).toString('base64url'), code: newTicketCode(draw) }
}
