import { createHash, scrypt } from 'node:crypto'

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url')
}

/** A code has only a million values, so a fast hash of it could be reversed at once. */
export function hashSignInCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, (error, key) =>
      error ? reject(error) : resolve(key.toString('base64url'))
    )
  })
}
