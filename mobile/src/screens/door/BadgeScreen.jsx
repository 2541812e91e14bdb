// The Badge screen.

export default function BadgeScreen() {
  return null
}
