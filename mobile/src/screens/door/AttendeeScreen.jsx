// The Attendee screen.

export default function AttendeeScreen() {
  return null
}
