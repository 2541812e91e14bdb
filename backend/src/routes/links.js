// Routes for links.

/** Adds the routes to `app`. */
export function addLinkRoutes() {}
