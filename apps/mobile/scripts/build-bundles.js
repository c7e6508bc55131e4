const { execFileSync } = require('node:child_process')
const { readFileSync, statSync } = require('node:fs')
const path = require('node:path')
const { listBundleViolations } = require('./bundle-rules')

const projectRoot = path.dirname(__dirname)
const outputDirectory = path.join(projectRoot, 'dist')
// The Hermes compiler is not published for Linux on Arm, where the bundles stay JavaScript.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64'

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'))
}

const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps']
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...args, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    cwd: projectRoot,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }
)

const { fileMetadata } = readOutputJson('metadata.json')
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform]
  const byteCount = statSync(path.join(outputDirectory, bundle)).size
  const { sources } = readOutputJson(`${bundle}.map`)
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`)
  for (const violation of listBundleViolations(byteCount, sources)) {
    console.error(`${platform}: ${violation}`)
    process.exitCode = 1
  }
}
