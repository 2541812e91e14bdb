// The Dashboard's figures for running the door.
import { fireEvent, screen } from '@testing-library/react-native'
import { createEvent, GENERAL, scan, sell } from '../../../backend/test/support/fixtures.js'
import { sees, server, startApp, tap } from './support/app.jsx'

test('an Owner sees arrivals, phones and tickets used twice, and a type’s bar opens who is missing', async () => {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner, { ticketTypes: [GENERAL, { ...GENERAL, name: 'Speaker' }] })
  const speaker = { firstName: 'Ana', lastName: 'Lind', ticketTypeId: event.ticketTypes[1].id }
  const [present] = await sell(owner, event, [{}, {}, speaker])
  for (const door of ['north', 'south']) await scan(owner, event, present.code, {}, door)
  await startApp(owner, event)

  const chart = await screen.findByLabelText(/^Checked in over time: 1 since/)
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } })
  await sees(/^Busiest: 1 in the minute from/)
  await sees('1 ticket used twice')
  expect(screen.getAllByLabelText(/^Olga: 1 checked in\. Last heard/)).toHaveLength(2)

  await tap('Speaker: 0 of 1 checked in')
  await sees('Ana Lind')
  expect(screen.queryByText('Guest No2')).toBeNull()
})
