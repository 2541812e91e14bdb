// Calls the server. Online means that the last call was answered by it, not by a Wi-Fi login page or a proxy.
import axios from 'axios'
import { CREATE_KEY_HEADER, SERVER_HEADER } from '@organizer/shared/http.js'
import { createStore } from '../utils/store.js'

const TIMEOUT_MS = 10_000
const NO_NETWORK = 'No network. Check your connection and try again.'
const INTERCEPTED = 'No network. Something else answered for the server, such as a Wi-Fi login page.'
const TOO_LARGE = 'The proxy in front of the server refuses a file this large. Whoever runs it can raise its limit.'

/** A failed call. `status` is 0 when our server did not answer, and the call may still have reached it. */
class CallError extends Error {
  constructor(status, reply) {
    super(reply.message)
    Object.assign(this, { status, reason: reply.reason, fields: reply.fields ?? {}, reply })
  }
}

function unanswered(status) {
  if (status === 413) return { reason: 'proxy_limit', message: TOO_LARGE }
  // 511 is how a Wi-Fi asks for its login.
  if (status >= 500 && status !== 511)
    return { reason: 'offline', message: `The server is not answering (error ${status}). Try again in a moment.` }
  return { reason: 'offline', message: status ? INTERCEPTED : NO_NETWORK }
}

// An error is JSON even where text or bytes were asked for. JSON that was cut short throws.
function bodyOf({ status, data, headers }, responseType) {
  if ((status < 300 && responseType) || !headers.get('Content-Type')?.includes('json')) return data
  return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data))
}

/**
 * A client with `get(path, options)`, `post(path, body, options)` and so on, which give the reply's body. Options
 * are axios's, plus `createKey` for a call that must make only one thing. `defaults` apply to every call.
 */
export function createApi({ serverUrl, token, onSessionEnd, defaults }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {}
  const http = axios.create({
    baseURL: serverUrl,
    headers,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    transformResponse: [],
    ...defaults,
  })
  const connection = createStore({ online: true })
  let answers = 0

  // Gives a `body` only if the reply is our server's, and whole.
  async function exchange({ createKey, ...request }) {
    try {
      const reply = await http.request({ ...request, headers: { ...request.headers, [CREATE_KEY_HEADER]: createKey } })
      const { status } = reply
      return reply.headers.has(SERVER_HEADER) ? { status, body: bodyOf(reply, request.responseType) } : { status }
    } catch (error) {
      if (axios.isCancel(error)) throw error
      return {}
    }
  }

  async function call(method, url, data, options) {
    const answersBefore = answers
    const reply = await exchange({ method, url, data, ...options })
    const { status, body } = reply
    if (!('body' in reply)) {
      const failure = unanswered(status)
      // A call that times out after a later one was answered says nothing about the network now.
      if (failure.reason === 'offline' && answers === answersBefore) connection.set({ online: false })
      throw new CallError(0, failure)
    }
    answers++
    connection.set({ online: true })
    if (status < 300) return body
    if (body.reason === 'unauthorized') onSessionEnd?.(body)
    throw new CallError(status, body)
  }

  return {
    serverUrl,
    headers,
    connection,
    get: (path, options) => call('get', path, undefined, options),
    delete: (path, options) => call('delete', path, undefined, options),
    post: (path, body, options) => call('post', path, body, options),
    put: (path, body, options) => call('put', path, body, options),
    patch: (path, body, options) => call('patch', path, body, options),
  }
}
