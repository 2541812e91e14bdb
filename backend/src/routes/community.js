// Routes for community.

/** Adds the routes to `app`. */
export function addCommunityRoutes() {}
