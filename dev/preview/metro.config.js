const { createMetroConfig } = require('@patiyol/mobile/create-metro-config')

const config = createMetroConfig(__dirname)
config.resolver.assetExts.push('wasm')

module.exports = config
