// The headers that the app and the server agree on.

/** On every reply of our server. A Wi-Fi login page or a proxy's error page lacks it. */
export const SERVER_HEADER = 'X-Event-Organizer-Check'

/** Names one attempt to create something, so that sending it again makes no second one. */
export const CREATE_KEY_HEADER = 'Idempotency-Key'
