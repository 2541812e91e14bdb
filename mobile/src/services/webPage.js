// On a phone the app is installed, and no page can be closed under it.

export function keepOffline() {}

export function keepStoredData() {}

export const askBeforeClosing = () => () => {}
