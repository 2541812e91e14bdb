// The time zone that this phone is set to.

export const PHONE_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone
