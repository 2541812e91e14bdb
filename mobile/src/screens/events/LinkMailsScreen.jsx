// The LinkMails screen.

export default function LinkMailsScreen() {
  return null
}
