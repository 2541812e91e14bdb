// A browser has no secure store, so the session token is kept in the site's own storage.
export { storage as vault } from '../database/storage'
