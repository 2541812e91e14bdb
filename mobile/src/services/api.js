// Calls the server. Online means that the last call was answered by it, not by a Wi-Fi login page or a proxy.
import axios from 'axios'
import { createStore } from '../utils/store.js'

const TIMEOUT_MS = 10_000
const NO_NETWORK = 'No network. Check your connection and try again.'

/** A failed call. `status` is 0 and `reason` is `offline` when our server did not answer. */
class CallError extends Error {
  constructor(status, reply) {
    super(reply.message)
    Object.assign(this, { status, reason: reply.reason, fields: reply.fields ?? {}, reply })
  }
}

function isOurs({ status, data, headers }, { responseType, accepts }) {
  // A caller that says what the body looks like expects one.
  if (status === 204) return !accepts
  if (status < 300 && responseType) return !String(headers['content-type']).includes('html')
  if (typeof data !== 'object' || data === null) return false
  return status < 300 ? (accepts?.(data) ?? true) : typeof data.reason === 'string' && typeof data.message === 'string'
}

/**
 * A client with `get(path, options)`, `post(path, body, options)` and so on, which give the reply's body. Options
 * are axios's, plus `accepts(body)` to say what our server's answer looks like. `defaults` apply to every call.
 */
export function createApi({ serverUrl, token, onSessionEnd, defaults }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {}
  const http = axios.create({ baseURL: serverUrl, headers, timeout: TIMEOUT_MS, validateStatus: null, ...defaults })
  const connection = createStore({ online: true })

  async function call(method, url, data, options = {}) {
    const reply = await http.request({ method, url, data, ...options }).catch((error) => {
      if (axios.isCancel(error)) throw error
    })
    // An error is JSON even where text was asked for.
    if (
      reply?.status >= 300 &&
      options.responseType === 'text' &&
      String(reply.headers['content-type']).includes('json')
    ) {
      reply.data = JSON.parse(reply.data)
    }
    const online = Boolean(reply) && isOurs(reply, options)
    connection.set({ online })
    if (!online) throw new CallError(0, { reason: 'offline', message: NO_NETWORK })
    if (reply.status < 300) return reply.data
    if (reply.data.reason === 'unauthorized') onSessionEnd?.()
    throw new CallError(reply.status, reply.data)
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
