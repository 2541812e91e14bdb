// Expo's Babel preset, for Metro and Jest alike.
module.exports = { presets: ['babel-preset-expo'] }
