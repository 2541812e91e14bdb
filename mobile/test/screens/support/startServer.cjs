// Starts the real server for all screen tests, in a process of its own so that Babel leaves it alone.
const { fork } = require('node:child_process')
const { once } = require('node:events')
const path = require('node:path')

module.exports = async () => {
  globalThis.testServer = fork(path.join(__dirname, 'server.js'))
  const [urls] = await once(globalThis.testServer, 'message')
  Object.assign(process.env, urls)
}
