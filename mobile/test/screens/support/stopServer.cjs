// Stops the screen tests' server.
module.exports = () => globalThis.testServer.disconnect()
