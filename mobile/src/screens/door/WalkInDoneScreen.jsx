// The WalkInDone screen.

export default function WalkInDoneScreen() {
  return null
}
