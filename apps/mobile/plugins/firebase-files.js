const { existsSync } = require('node:fs')
const path = require('node:path')

const FILE_PATHS = { ios: './GoogleService-Info.plist', android: './google-services.json' }

/**
 * The Firebase configuration files that exist. A platform without one is built without Firebase.
 * @type {{ ios?: string, android?: string }}
 */
const firebaseFiles = Object.fromEntries(
  Object.entries(FILE_PATHS).filter(([, filePath]) =>
    existsSync(path.join(__dirname, '..', filePath))
  )
)

module.exports = { firebaseFiles }
