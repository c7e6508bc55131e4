const { createMetroConfig } = require('./create-metro-config')

module.exports = createMetroConfig(__dirname, {
  // Expo's import transform defines a getter for every export. Babel's gives smaller bytecode.
  getTransformOptions: async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  }),
})
