// Builds the Express app from its parts, which handlers find in `req.app.locals`.
import compression from 'compression'
import cors from 'cors'
import express from 'express'
import helmet from 'helmet'
import { SERVER_HEADER } from '../../shared/src/http.js'
import { health } from './controllers/health.js'
import { sendError, unknownPath } from './middleware/errors.js'
import { addAccountRoutes } from './routes/accounts.js'
import { addCommunityRoutes } from './routes/community.js'
import { addDoorRoutes } from './routes/door.js'
import { addEventRoutes } from './routes/events.js'
import { addLinkRoutes } from './routes/links.js'
import { addListRoutes } from './routes/lists.js'
import { addMailingRoutes } from './routes/mailings.js'
import { addSalesRoutes } from './routes/sales.js'
import { addWebAppRoutes } from './routes/webApp.js'

const HEADERS = {
  contentSecurityPolicy: {
    directives: {
      // The QR decoder is WebAssembly, the server's address is the user's setting, and a venue's LAN may be plain http.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      connectSrc: ['*', 'blob:', 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      workerSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
}

function ownHeaders(_req, res, next) {
  res.setHeader(SERVER_HEADER, '1')
  res.setHeader('Cache-Control', 'no-store')
  next()
}

/** The app, given `{ settings, db, now, log, print, signingKey, mailer, files, figuresOf, live, desk, ... }`. */
export function buildApp(parts) {
  const app = express()
  app.set('trust proxy', parts.settings.trustProxy)
  app.set('etag', false)
  app.locals = parts
  app.use(helmet(HEADERS), ownHeaders)
  // A ticket page is small, and compressing one for each of a crowd would cost more than drawing it.
  addLinkRoutes(app)
  // Calls carry a bearer token and no cookie, so any origin may make them.
  app.use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', SERVER_HEADER] }), compression({ level: 1 }))
  app.get('/health', health)
  // The busiest routes come first.
  addDoorRoutes(app)
  addEventRoutes(app)
  addAccountRoutes(app)
  addListRoutes(app)
  addSalesRoutes(app)
  addMailingRoutes(app)
  addCommunityRoutes(app)
  addWebAppRoutes(app)
  app.use(unknownPath, sendError)
  return app
}
