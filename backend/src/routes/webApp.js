// Serves the app's web build.
import path from 'node:path'
import staticFiles from 'express-static-gzip'

const WEB_BUILD = path.join(import.meta.dirname, '../../../mobile/dist')

/** A file whose name holds its content's hash never changes. */
export const HASHED_NAME = /[0-9a-f]{32}[^/\\]*$/

function setHeaders(res, file) {
  res.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
  // So that the server's bare address, which people type, opens offline too.
  if (path.basename(file).startsWith('sw.js')) res.setHeader('Service-Worker-Allowed', '/')
}

/** Adds the routes to `app`. */
export function addWebAppRoutes(app) {
  app.get('/', (_req, res) => res.redirect('/app/'))
  const files = staticFiles(app.locals.webBuild ?? WEB_BUILD, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders },
  })
  // A screen's address gets the page, and the app finds the screen.
  const screenPage = (req, res, next) =>
    /^\/(_expo|assets)\//.test(req.path) ? next() : files(Object.assign(req, { url: '/index.html' }), res, next)
  app.use('/app', files, screenPage)
}
