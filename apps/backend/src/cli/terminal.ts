import { readFile, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { InvalidArgumentError } from 'commander'
import type { z } from 'zod'
import { InputError } from '../errors'

const MAX_INPUT_BYTE_COUNT = 50 * 1024 * 1024

/** Users' text could hold escape sequences or direction overrides, which a terminal would obey. */
function toPrintable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ')
}

export function printLine(text: string): void {
  process.stdout.write(`${toPrintable(text)}\n`)
}

export function printTable(header: string[], rows: (string | number)[][]): void {
  const lines = [header, ...rows.map(row => row.map(String))]
  const widths = header.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0)
  )
  for (const cells of lines) {
    printLine(
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd()
    )
  }
}

// npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath)
}

export async function readInputFile(filePath: string): Promise<Buffer> {
  const { size } = await stat(resolvePath(filePath))
  if (size > MAX_INPUT_BYTE_COUNT) {
    throw new InputError(`file must be at most ${MAX_INPUT_BYTE_COUNT} bytes, received ${size}`)
  }
  return readFile(resolvePath(filePath))
}

export function writeOutputFile(filePath: string, content: string): Promise<void> {
  return writeFile(resolvePath(filePath), content)
}

export function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text)
    if (result.success) return result.data
    throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join('; '))
  }
}
