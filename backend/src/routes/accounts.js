// Routes for sign-in, the profile and Delete Account.
import * as accounts from '../controllers/accounts.js'
import { deleteAccount } from '../controllers/deleteAccount.js'
import { signedIn } from '../middleware/access.js'
import { json } from '../middleware/bodies.js'
import { createKey } from '../middleware/createKey.js'
import { createSignInLimit } from '../middleware/signInLimit.js'

/** Adds the routes to `app`. */
export function addAccountRoutes(app) {
  const signInLimit = createSignInLimit()
  app.post('/auth/code', signInLimit, json, accounts.requestCode)
  app.post('/auth/verify', signInLimit, createKey, json, accounts.verifyCode)
  app.post('/auth/sign-out', signedIn, accounts.signOut)
  app.get('/me', signedIn, accounts.showProfile)
  app.patch('/me', signedIn, json, accounts.updateProfile)
  app.delete('/me', signedIn, deleteAccount)
}
