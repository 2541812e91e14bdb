// Steps on Team that several browser tests take.

/** Opens an event's Team tab, and gives the app. */
export async function openTeam(app, event) {
  await app.openEvent(event.name)
  await app.tab('Team')
  return app
}

/** Waits for a member's card, by its name, role and state. */
export const lists = (app, member) => app.labelled(member).waitFor()
