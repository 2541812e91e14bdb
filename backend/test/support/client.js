// A small HTTP client for tests.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { EventSourceParserStream } from 'eventsource-parser/stream'

const isRaw = (body) => typeof body === 'string' || body instanceof Uint8Array || body instanceof FormData

/** Calls give `{ status, body, text, headers }`. Under `ok`, they assert success and give the body. */
export function createClient(url, token) {
  const auth = token ? { Authorization: `Bearer ${token}` } : {}

  async function call(method, path, body, headers) {
    const asJson = body !== undefined && !isRaw(body)
    const reply = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      headers: { ...auth, ...(asJson && { 'Content-Type': 'application/json' }), ...headers },
      body: asJson ? JSON.stringify(body) : body,
    })
    const bytes = Buffer.from(await reply.arrayBuffer())
    const text = bytes.toString()
    const isJson = reply.headers.get('content-type')?.includes('json')
    return { status: reply.status, headers: reply.headers, bytes, text, body: isJson ? JSON.parse(text) : text }
  }

  /** Opens a stream. `next()` gives its next message, or null at its end; `until(test)` skips to a match. */
  async function stream(path) {
    const closing = new AbortController()
    const reply = await fetch(new URL(path, url), { headers: auth, signal: closing.signal })
    assert.equal(reply.status, 200)
    const reader = reply.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream())
      .getReader()
    const next = async () => JSON.parse((await reader.read()).value?.data ?? 'null')
    async function until(test) {
      for (;;) {
        const message = await next()
        assert.ok(message, 'the stream ended')
        if (test(message)) return message
      }
    }
    return { next, until, close: () => closing.abort() }
  }

  const client = { token, call, stream, ok: {} }
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = (...args) => call(method.toUpperCase(), ...args)
    client.ok[method] = async (...args) => {
      const reply = await client[method](...args)
      assert.ok(reply.status < 300, `${method} ${args[0]} gave ${reply.status}: ${reply.text}`)
      return reply.body
    }
  }
  return client
}

/** Asserts a refusal's status and reason, and gives its body. */
export function assertRefused(reply, status, reason) {
  assert.deepEqual([reply.status, reply.body.reason], [status, reason], reply.text)
  assert.ok(reply.body.message)
  return reply.body
}

/** Gives `signIn(email, displayName)`: a client with `user`, signed in as this address or a new one. */
export function signInAt(url, codeFor) {
  const nobody = createClient(url)
  return async (email = `${randomUUID()}@example.com`, displayName) => {
    await nobody.ok.post('/auth/code', { email })
    const { token, user } = await nobody.ok.post('/auth/verify', { email, code: await codeFor(email) })
    const client = createClient(url, token)
    return { ...client, user: displayName ? await client.ok.patch('/me', { displayName }) : user }
  }
}
