// What the Owner is asked and told around saving or ending an event.
import { formatOf } from '@organizer/shared/formats.js'
import { MAILING_KINDS } from '@organizer/shared/mailings.js'
import { counted } from '@organizer/shared/text.js'

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n')
const lowerLabel = (event) => formatOf(event).label.toLowerCase()
const FIELD_NAMES = { venue: 'the venue', meetingUrl: 'the meeting link', joinOpensMinutes: 'when joining opens' }

/** Before a switch to the format of `fields`. Where it `needsLink`, `yes` goes back for the link and `other` switches. */
export function switchQuestion(fields, needsLink) {
  const stays = 'Tickets, check-ins and personal links all stay, and you can switch back.'
  if (!needsLink) {
    const text = paragraphs(...formatOf(fields).onSwitch, stays)
    return { title: `Make this event ${lowerLabel(fields)}?`, text, yes: 'Switch format', no: 'Keep editing' }
  }
  return {
    title: 'What is the meeting link?',
    text: paragraphs('Joining opens as soon as you switch, and nobody can join until there is a link.', stays),
    yes: 'Add the link',
    other: 'Switch without it',
    no: 'Keep editing',
  }
}

/** After a save in which the `lost` fields were ignored, since somebody else had switched the event. */
export function overtakenQuestion(event, fields, lost) {
  return {
    title: `This event is now ${lowerLabel(event)}`,
    text: `Another Owner switched it while you were editing, so your change to ${lost.map((name) => FIELD_NAMES[name]).join(' and ')} was not saved. Any other changes were.`,
    yes: `Save it as ${lowerLabel(fields)}`,
    no: `Leave it ${lowerLabel(event)}`,
  }
}

/** Before new times, with these counts of what is scheduled. `yes` moves it, and `other` keeps its times. */
export function moveQuestion({ announcements, mailings }) {
  const things = [
    mailings > 0 && counted(mailings, 'mailing'),
    announcements > 0 && counted(announcements, 'announcement'),
  ]
  return {
    title: 'Move what is scheduled too?',
    text: `Set to go out: ${things.filter(Boolean).join(' and ')}. Each can move by as much as the event does, or keep its time.`,
    yes: 'Move too',
    other: 'Keep times',
    no: 'Keep editing',
  }
}

/** What a save did to mailings and announcements that the Owner did not ask for. Empty when it did nothing. */
export function sideEffects({ takenBack, unmoved }) {
  const titles = takenBack.map(({ kind }) => `“${MAILING_KINDS[kind].title}”`).join(', ')
  return paragraphs(
    titles && `Taken back, since it no longer fits: ${titles}. See Mails for what had gone out.`,
    unmoved > 0 && `${counted(unmoved, 'announcement')} could not move, since that time has passed. See Announcements.`,
  )
}

/** After a change of plan. `yes` leads to the mail, and `other` to the announcement. */
export function tellQuestion(effects) {
  return {
    title: 'Tell attendees about the change?',
    text: paragraphs(
      'It is saved, and their links already show it. You can read the message before it goes out.',
      effects,
    ),
    yes: 'E-mail them',
    other: 'Announce it',
    no: 'Not now',
  }
}

/** Before ending. With announcements scheduled, `yes` drops them and `other` lets them go out. */
export function endQuestion({ announcements, mailings, sending }, unsaved) {
  const waiting = mailings + sending
  return {
    title: 'End this event?',
    text: paragraphs(
      'Check-in and joining stop, and the event becomes read-only. Check-ins already made still sync, and you can reopen it.',
      unsaved && 'Your unsaved edits will be lost. To keep them, save first.',
      waiting > 0 && `This stops ${counted(waiting, 'waiting mailing')}.`,
      announcements > 0 &&
        `${counted(announcements, 'announcement is', 'announcements are')} scheduled, and cannot be stopped afterwards.`,
    ),
    yes: announcements > 0 ? 'End, and drop what is scheduled' : 'End event',
    other: announcements > 0 ? 'End, and still announce' : undefined,
    danger: true,
  }
}
