// Renders the whole app, and drives it as a user would.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import { signInAt } from '../../../../backend/test/support/client.js'
import App from '../../../App.js'
import { saveSession } from '../../../src/services/storedSession.js'

export const serverUrl = process.env.TEST_SERVER_URL

configure({ asyncUtilTimeout: 20_000 })
beforeEach(() => AsyncStorage.clear())

// The server answers whenever it does, so updates cannot all be wrapped in `act`. Any other error fails the test.
const logged = []
console.error = (...words) => String(words[0]).includes('not wrapped in act') || logged.push(words.join(' '))
afterEach(() => expect(logged.splice(0)).toEqual([]))

/** The last sign-in code for an address. */
export async function codeFor(email) {
  return (await fetch(`${process.env.TEST_INBOX_URL}/${encodeURIComponent(email)}`)).text()
}

/** What the backend's fixtures need of a server. */
export const server = { signIn: signInAt(serverUrl, codeFor) }

export const sees = async (text) => (await screen.findAllByText(text))[0]
export const tap = async (name) => void fireEvent.press((await screen.findAllByRole('button', { name }))[0])
export const tapLabel = async (label) => void fireEvent.press((await screen.findAllByLabelText(label)).at(-1))
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

/** Starts the app, signed in as `client` if there is one, and opens `event` if there is one. */
export async function startApp(client, event) {
  if (client) await saveSession({ serverUrl, token: client.token, user: client.user })
  render(<App />)
  if (event) fireEvent.press(await sees(event.name))
}
