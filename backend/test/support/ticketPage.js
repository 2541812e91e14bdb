// Online events, and reading the pages that personal links open.

export const MEETING = 'https://meet.example/room/42?pwd=secret'
export const ONLINE = { format: 'online', meetingUrl: MEETING }

/** The path of a ticket's personal link. */
export const pathOf = ({ link }) => new URL(link).pathname

/** The words of a page that a browser without script shows, on one line. */
export function textOf(reply) {
  return reply.text
    .replace(/<head>.*<\/head>|<script.*<\/script>|<div\s+class="own".*?<\/div>/gs, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
}
