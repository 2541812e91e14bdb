// Opens the app's screens by their addresses.
import { EVENT_SCREENS, USER_SCREENS } from '../../mobile/src/navigation/screens.js'

/** Waits for a screen's title. */
export const heading = (app, name) => app.page.getByRole('heading', { name, exact: true }).first().waitFor()

/** Loads each of the stack's screens afresh as an Owner, and leaves it by its arrow. */
export async function visitEveryScreen(app, { server, event, ticket }) {
  const params = { eventId: event.id, code: ticket.code, photoId: crypto.randomUUID() }
  for (const { path, title, tab } of [...USER_SCREENS, ...EVENT_SCREENS]) {
    await app.page.goto(`${server.url}/app/${path.replace(/:(\w+)/g, (_, name) => params[name])}`)
    await heading(app, title)
    await app.page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' })
    await app.back()
    await (tab ? app.button('All events').waitFor() : app.sees('Your events'))
  }
}
