// A call that reaches the server while its reply never reaches the phone.

/** Loses the reply of the first POST to `url` that `act()` causes. */
export async function loseReply(app, url, act) {
  async function lose(route) {
    if (route.request().method() !== 'POST') return route.fallback()
    await route.fetch()
    await route.abort()
  }
  await app.context.route(url, lose)
  await Promise.all([app.page.waitForEvent('requestfailed', (request) => request.method() === 'POST'), act()])
  await app.context.unroute(url, lose)
}
