const resolveWithWorklets = require('react-native-worklets/jest/resolver')

const SOURCE_ENTRY_PACKAGES = /^(@gorhom\/|react-native-(reanimated|worklets|gesture-handler)$)/

/** Selects the entry points that Metro does. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined }
  return SOURCE_ENTRY_PACKAGES.test(manifest.name)
    ? { ...manifest, main: manifest['react-native'] ?? manifest.main }
    : manifest
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: filterPackage })
