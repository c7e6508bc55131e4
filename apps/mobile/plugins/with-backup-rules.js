const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

// The key that encrypts the secure store cannot leave the phone. All other data is backed up.
const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml"/>'

const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
]

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`
  return config
}

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await mkdir(outputDirectory, { recursive: true })
  for (const { name, xml } of RULE_FILES) {
    await writeFile(
      path.join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`
    )
  }
  return config
}

module.exports = function withBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRuleFiles), [
    'android',
    writeRuleFiles,
  ])
}
