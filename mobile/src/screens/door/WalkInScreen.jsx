// The WalkIn screen.

export default function WalkInScreen() {
  return null
}
