const { firebaseFiles } = require('./plugins/firebase-files')

const disabledPlatforms = Object.fromEntries(
  ['ios', 'android'].filter(platform => !firebaseFiles[platform]).map(platform => [platform, null])
)

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: disabledPlatforms },
    '@react-native-firebase/crashlytics': { platforms: disabledPlatforms },
  },
}
