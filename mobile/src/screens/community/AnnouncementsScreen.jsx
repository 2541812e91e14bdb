// The Announcements screen.

export default function AnnouncementsScreen() {
  return null
}
