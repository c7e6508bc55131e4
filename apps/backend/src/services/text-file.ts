import { InputError } from '../errors'

/** Removes a byte order mark, and composes the accents that macOS stores separately. */
export function decodeTextFile(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize()
  } catch {
    throw new InputError(
      'the file encoding is not UTF-8; save it again as UTF-8 (in Excel, "CSV UTF-8")'
    )
  }
}
