// Runs in the attendee's browser. The page is complete without it.
/* global document, location */
const DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }

function describe(instants, timeZone) {
  const dates = instants.map((instant) => instant.toLocaleDateString('en-GB', { ...DATE, timeZone }))
  return instants
    .map((instant, index) => {
      const clock = instant.toLocaleTimeString('en-GB', { ...CLOCK, timeZone })
      return dates[index] === dates[index - 1] ? clock : `${dates[index]}, ${clock}`
    })
    .join(' – ')
}

for (const own of document.querySelectorAll('[data-instants]')) {
  const instants = own.dataset.instants.split(' ').map((text) => new Date(text))
  const text = describe(instants)
  own.firstElementChild.textContent = text
  own.hidden = text === describe(instants, own.dataset.zone)
}

// A sleeping phone stops the timer of a page that is waiting for Join.
document.addEventListener('visibilitychange', () => {
  const waiting = document.querySelector('meta[http-equiv=refresh]')
  if (waiting && !document.hidden) location.replace(waiting.content.split('url=')[1])
})
