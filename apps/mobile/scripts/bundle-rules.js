const MAX_BYTE_COUNT = 8_000_000
const ENTRY_PATH = '/apps/mobile/index.ts'
const DEVELOPMENT_PATH = /^\/(dev|e2e|benchmarks|apps\/mobile\/test)\//

/** `sourcePaths` are those of the bundle's source map, which start at the repository root. */
function listBundleViolations(byteCount, sourcePaths) {
  const paths = sourcePaths.map(sourcePath => sourcePath.replaceAll('\\', '/'))
  const violations = paths
    .filter(sourcePath => DEVELOPMENT_PATH.test(sourcePath))
    .map(sourcePath => `bundle contains the development module ${sourcePath}`)
  if (byteCount > MAX_BYTE_COUNT) {
    violations.push(`bundle must be at most ${MAX_BYTE_COUNT} bytes, received ${byteCount}`)
  }
  // Without this, a change in the path format would make the first check pass on any bundle.
  if (!paths.includes(ENTRY_PATH)) violations.push(`source map does not list ${ENTRY_PATH}`)
  return violations
}

module.exports = { listBundleViolations }
