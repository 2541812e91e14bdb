// Raises AsyncStorage's limit on Android from 6 MB, which a large event's list would pass.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '256')
    return gradle
  })
