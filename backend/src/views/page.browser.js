// Runs in the attendee's browser: adds the fonts and their own time, and keeps the page current.
// The page is complete without it.
/* global addEventListener, document, DOMParser */
const DAY = { day: 'numeric', month: 'short' }
const DATE = { ...DAY, weekday: 'short', year: 'numeric' }
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
const PATIENCE_MS = 8000

function describe(instants, style, timeZone) {
  const dates = instants.map((instant) => instant.toLocaleDateString('en-GB', { ...style, timeZone }))
  return instants
    .map((instant, index) => {
      const clock = instant.toLocaleTimeString('en-GB', { ...CLOCK, timeZone })
      return dates[index] === dates[index - 1] ? clock : `${dates[index]}, ${clock}`
    })
    .join(' – ')
}

function addOwnTimes() {
  for (const own of document.querySelectorAll('[data-instants]')) {
    const instants = own.dataset.instants.split(' ').map((text) => new Date(text))
    const text = describe(instants, DATE)
    own.firstElementChild.textContent = text
    own.hidden = text === describe(instants, DATE, own.dataset.zone)
  }
  for (const time of document.querySelectorAll('time.viewer')) {
    time.textContent = `${describe([new Date(time.dateTime)], DAY)} your time`
  }
}

let timer
let dueAt

function adopt() {
  addOwnTimes()
  dueAt = Date.now() + Number(document.body.dataset.dueIn)
}

async function fetchChanges() {
  const { path, version } = document.body.dataset
  const reply = await fetch(`${path}?seen=${version}`, { signal: AbortSignal.timeout(PATIENCE_MS) })
  if (reply.status === 204) return
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html')
  if (!('version' in page.body.dataset)) throw new Error('A proxy or a Wi-Fi login page answered')
  document.title = page.title
  document.body.replaceWith(page.body)
  adopt()
}

// The pause varies, so that pages that were opened together do not keep asking together.
function lookLater() {
  clearTimeout(timer)
  const pause = Number(document.body.dataset.every) * (1 - Math.random() / 4)
  if (pause) timer = setTimeout(look, dueAt > Date.now() ? Math.min(pause, dueAt - Date.now()) : pause)
}

async function look() {
  if (document.hidden || !document.body.dataset.path) return
  const reached = await fetchChanges().then(
    () => true,
    () => false,
  )
  document.querySelector('.outdated')?.toggleAttribute('hidden', reached)
  lookLater()
}

// A style sheet that a script adds does not hold the ticket back while it loads.
const fonts = { rel: 'stylesheet', href: document.documentElement.dataset.fonts }
document.head.append(Object.assign(document.createElement('link'), fonts))
adopt()
lookLater()
addEventListener('online', look)
document.addEventListener('visibilitychange', look)
