const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const babelConfig = require('./babel.config')

const TRANSFORM_PACKAGES = ['expo', 'babel-preset-expo', 'nativewind', 'react-native-worklets']

/** The configuration that the phone app and the browser preview share. */
function createMetroConfig(projectRoot, transformerOverrides = {}) {
  const config = getDefaultConfig(projectRoot)
  Object.assign(config.transformer, transformerOverrides)
  // NativeWind's transformer omits Babel from the cache key. This key has no absolute path, so
  // separate checkouts share cached transforms only when their toolchains are equal.
  config.cacheVersion = JSON.stringify([
    babelConfig,
    TRANSFORM_PACKAGES.map(name => require(`${name}/package.json`).version),
  ])
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
