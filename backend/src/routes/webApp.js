// Serves the app's web build, and says when the server is ready.
import path from 'node:path'
import express from 'express'

const WEB_BUILD = path.join(import.meta.dirname, '../../../mobile/dist')

// Every file but the page has its content's hash in its name.
function setHeaders(res, file) {
  res.setHeader('Cache-Control', file.endsWith('.html') ? 'no-cache' : 'public, max-age=31536000, immutable')
}

/** Adds the routes to `app`. */
export function addWebAppRoutes(app) {
  app.get('/health', (_req, res) => res.json({ ok: true }))
  app.get('/', (_req, res) => res.redirect('/app/'))
  const files = express.static(app.locals.webBuild ?? WEB_BUILD, { setHeaders })
  app.use('/app', files)
  // A screen's address gets the page, and the app finds the screen.
  app.get(/^\/app\/(?!_expo\/|assets\/)/, (req, res, next) =>
    files(Object.assign(req, { url: '/index.html' }), res, next),
  )
}
