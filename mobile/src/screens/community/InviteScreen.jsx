// The Invite screen.

export default function InviteScreen() {
  return null
}
