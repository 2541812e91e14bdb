// Routes for lists.

/** Adds the routes to `app`. */
export function addListRoutes() {}
