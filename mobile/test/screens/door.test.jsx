// The desk's screens on a phone: the list, a party, a walk-in and an attendee.
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'
import { createEvent, fullRoster, sell } from '../../../backend/test/support/fixtures.js'
import { fill, sees, server, startApp, tap, tapLabel } from './support/app.jsx'

async function openCheckIn(people, fields) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner, fields)
  const tickets = await sell(owner, event, people)
  await startApp(owner, event)
  await tapLabel('Check-in')
  await sees(`All ${tickets.length}`)
  return { owner, event, tickets, detail: () => owner.ok.get(`${event.path}/tickets/${tickets[0].id}`) }
}

test('a row checks its person in, and their party follows with two taps', async () => {
  const { owner, event } = await openCheckIn([{ note: 'Nut allergy' }, {}, {}].map((one) => ({ ...one, orderId: '7' })))
  await tap('Check in: Guest No1')
  await sees('Nut allergy')
  await tap('Check in: 2 more')
  await tap('Check in: both')
  await sees('Checked in 3')
  await waitFor(async () => expect((await fullRoster(owner, event)).filter((one) => one.checkedInAt)).toHaveLength(3))
})

test('a near spelling leads to the attendee, whose contact change shows in this phone’s history', async () => {
  const { detail } = await openCheckIn([{ firstName: 'Karl', lastName: 'Wiese' }])
  await fill('Name, e-mail or code', 'Weise')
  await sees('No exact match')
  await tap('Karl Wiese, Yet to arrive')
  await tap('Edit contact')
  await fill('Company (optional)', 'Kite')
  await tap('Save contact')
  await sees('Kite')
  await tap(/^This phone/)
  await sees(/^Contact changed/)
  await waitFor(async () => expect((await detail()).company).toBe('Kite'))
})

test('an online walk-in is offered their link, with a warning while it works only on the server', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const { owner, event } = await openCheckIn(0, { format: 'online', joinOpensMinutes: 120 })
  await tap('Walk-in')
  await fill('First name', 'Wanda')
  await fill('Last name', 'Walker')
  await fill('E-mail', 'wanda@example.com')
  await tap(/^Country/)
  await fill('Search', 'uk')
  await tap('United Kingdom')
  await tap('Save and check in')
  fireEvent.press(await screen.findByRole('button', { name: 'Share link', disabled: false }))
  await tap('Share anyway')
  const [{ id, countryCode }] = await fullRoster(owner, event)
  const { link } = await owner.ok.get(`${event.path}/tickets/${id}`)
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: link }))
  expect(countryCode).toBe('GB')
})
