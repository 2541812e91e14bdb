// Bundles the web build's QR decoder as an asset, so that it comes from our server.
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('wasm')
// A browser has one storage, also for a module that still imports AsyncStorage by name.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name === '@react-native-async-storage/async-storage'
    ? { type: 'sourceFile', filePath: `${__dirname}/src/database/storage.web.js` }
    : context.resolveRequest(context, name, platform)

module.exports = config
