const { withPlugins } = require('expo/config-plugins')
const { firebaseFiles } = require('./firebase-files')

const FIREBASE_PLUGINS = [
  // Swift Package Manager supports only dynamic frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
]

/** The Firebase plugins throw for a platform without its file, so its mods are discarded. */
module.exports = function withOptionalFirebase(config) {
  const unchangedMods = ['ios', 'android']
    .filter(platform => !firebaseFiles[platform])
    .map(platform => [platform, { ...config.mods?.[platform] }])
  const result = withPlugins(config, FIREBASE_PLUGINS)
  return { ...result, mods: { ...result.mods, ...Object.fromEntries(unchangedMods) } }
}
