// Expo's Babel preset, for Metro and Jest alike. A browser gets only those parts of Paper that the app imports.
module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? ['react-native-paper/babel'] : [],
})
