import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { TEMPLATES_DIRECTORY } from '../paths'

// A browser converts CRLF to LF before it hashes an inline block.
function readAsset(fileName: string): string {
  return readFileSync(path.join(TEMPLATES_DIRECTORY, fileName), 'utf8').replaceAll('\r', '')
}

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`
}

// Inlined so that the finder's page loads in one request on a weak connection.
export const INLINE_STYLE = readAsset('page.css')
export const INLINE_SCRIPT = readAsset('share-location.js')
export const INLINE_STYLE_HASH = toHashSource(INLINE_STYLE)
export const INLINE_SCRIPT_HASH = toHashSource(INLINE_SCRIPT)
