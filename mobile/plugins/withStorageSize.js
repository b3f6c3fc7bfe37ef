// Raises AsyncStorage's limit on Android, whose default of 6 MB fills at about 20,000 steps.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>} */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return gradle
  })
