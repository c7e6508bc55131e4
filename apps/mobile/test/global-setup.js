const { execFileSync } = require('node:child_process')
const { mkdirSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common')
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn')

const projectRoot = path.dirname(__dirname)

/** Compiles the Tailwind classes for native, which is otherwise Metro's job. */
module.exports = function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: projectRoot, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' }
  )
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })
  const outputPath = path.join(projectRoot, '.expo/jest-styles.json')
  mkdirSync(path.dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, JSON.stringify(styles))
  process.env.NATIVE_STYLES_PATH = outputPath
}
