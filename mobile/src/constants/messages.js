// Words that several screens say.

export const LOCAL_LINKS = {
  title: 'Links work only on the server’s own computer',
  text: 'The server’s PUBLIC_URL is a local address, so personal links will not open for anyone else. Set it to an address that attendees can reach.',
}

export const EVENT_STATUS = {
  draft: { label: 'Draft', tone: 'grey', icon: 'edit-3' },
  live: { label: 'Live', tone: 'green', icon: 'radio' },
  ended: { label: 'Ended', tone: 'grey', icon: 'lock' },
}
