// Keeps an account from being deleted while it gains an event.
import { unauthorized } from '../../utils/apiError.js'

/** Holds the user's row until the transaction ends; take an event's lock first. Throws 401 when it is gone. */
export async function lockUser(trx, id) {
  if (!(await trx('users').where({ id }).forUpdate().first())) throw unauthorized()
}
