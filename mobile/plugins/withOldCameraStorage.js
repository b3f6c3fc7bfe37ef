// The camera needs to write to storage only up to Android 9, but libraries ask for it up to 12.
const { withAndroidManifest } = require('expo/config-plugins')

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE'
const UP_TO_ANDROID_9 = {
  $: {
    'android:name': PERMISSION,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  },
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== PERMISSION,
    )
    manifest['uses-permission'] = [...others, UP_TO_ANDROID_9]
    return android
  })
