import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..')
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile')
const BUNDLE_DIRECTORY = path.join(APP_DIRECTORY, 'dist')
const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d).*$/gim

function readJson<Value>(...segments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8')) as Value
}

/** The app's direct dependencies, and every package in the source maps of `npm run build`. */
function listPackageNames(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>(APP_DIRECTORY, 'package.json')
  const bundledNames = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.map'))
    .flatMap(filePath => readJson<{ sources: string[] }>(BUNDLE_DIRECTORY, filePath).sources)
    .flatMap(source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [])
  return [...new Set([...Object.keys(dependencies), ...bundledNames])]
    .filter(name => !name.startsWith('@patiyol/'))
    .sort()
}

// Without their copyright lines most texts are equal, so each is bundled once.
const texts: string[] = []
const packages = listPackageNames().flatMap(name => {
  const directory = [APP_DIRECTORY, ROOT_DIRECTORY]
    .map(root => path.join(root, 'node_modules', name))
    .find(existsSync)
  if (!directory) throw new Error(`package ${name} is not installed at the top level`)
  const fileName = readdirSync(directory).findLast(entry => /^licen[sc]e/i.test(entry))
  const notice = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : ''
  const text = notice
    .replace(COPYRIGHT_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
  if (!texts.includes(text)) texts.push(text)
  return {
    name,
    license: readJson<{ license?: string }>(directory, 'package.json').license ?? '',
    copyright: (notice.match(COPYRIGHT_LINE) ?? []).map(line => line.trim()).join('\n'),
    textIndex: texts.indexOf(text),
  }
})

writeFileSync(
  path.join(APP_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify({ packages, texts }, null, 2)}\n`
)
