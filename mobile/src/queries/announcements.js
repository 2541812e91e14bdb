// The open event's announcements.
export { useAnnouncements } from '../hooks/community/useAnnouncements.js'
