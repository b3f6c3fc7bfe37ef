module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves the components that the app does not use out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
