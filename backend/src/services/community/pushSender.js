// The PushSender: `send(tokens, title, body)` gives `{ sent, failed, invalidTokens }`, and maybe `failedTokens`.
import { pathToFileURL } from 'node:url'

const KEPT_MESSAGES = 100

/**
 * A sender that reaches no phone. It keeps its latest `messages`, and gives what `resultFor(tokens)` gives, which
 * by default counts every token as sent.
 */
export function createLocalSender(resultFor = (tokens) => ({ sent: tokens.length, failed: 0, invalidTokens: [] })) {
  const messages = []
  return {
    isLocal: true,
    messages,
    async send(tokens, title, body) {
      if (messages.push({ tokens, title, body }) > KEPT_MESSAGES) messages.shift()
      return resultFor(tokens)
    },
  }
}

/** The sender of the module that the settings name, or else the local one. */
export async function loadPushSender({ pushSender: file }) {
  if (!file) return createLocalSender()
  const { default: sender } = await import(pathToFileURL(file)).catch((error) => {
    throw new Error(`PUSH_SENDER: ${file} could not be loaded. ${error.message}`)
  })
  if (typeof sender?.send !== 'function')
    throw new Error(`PUSH_SENDER: the default export of ${file} must have send(tokens, title, body)`)
  return sender
}
