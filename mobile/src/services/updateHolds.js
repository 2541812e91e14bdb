// Counts the reasons why a new version of the web app must not take over yet.
let holds = 0

/** Holds an update back until the function that it gives is called. */
export function holdUpdate() {
  holds += 1
  return () => void (holds -= 1)
}

/** Whether anything holds an update back. */
export const isUpdateHeld = () => holds > 0
