// Takes a package's `react-native` entry, as Metro does. Worklets in a CommonJS build do not run.
const { resolver } = require('@react-native/jest-preset')

const resolve = require(resolver)

function preferSource(manifest) {
  const main = manifest['react-native']
  return typeof main === 'string' ? { ...manifest, main } : manifest
}

module.exports = (request, options) => resolve(request, { ...options, packageFilter: preferSource })
