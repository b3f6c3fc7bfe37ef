module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web')
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A browser has no second runtime, so it needs no second copy of each worklet as text.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: web }]],
    // Paper's plugin leaves the components that the app does not use out of a release.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  }
}
