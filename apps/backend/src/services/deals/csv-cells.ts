import { foldText, parseDecimal, type CalendarDate } from '@patiyol/shared'
import { z } from 'zod'
import { InputError } from '../../errors'

const MAX_AMOUNT = 10_000_000
// A spreadsheet appends midnight to a date, and people write the last minute of the last day.
const TIME_SUFFIX_PATTERN = /[ T](0?0:00|23:59)(:[05][09](\.0+)?)?$/
const CURRENCY_PATTERN = /^(₺|TL|TRY)|(₺|TL|TRY)$/i

/** Ignores case, accents, spaces and punctuation, so that `Expires At` matches `expires_at`. */
export function toKeyword(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '')
}

export function parseText(text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new InputError(`has ${text.length} characters; the limit is ${maxLength}`)
  }
  if (/[^\P{Cc}\t\n]|\ufffd/u.test(text)) {
    throw new InputError('contains a control or replacement character; check the file encoding')
  }
  return text
}

export function parseSingleLine(text: string, maxLength: number): string {
  return parseText(text.replace(/\s+/g, ' '), maxLength)
}

/** `synonyms` maps each value to its other spellings. */
export function parseChoice<Value extends string>(
  text: string,
  synonyms: Record<Value, string[]>
): Value {
  const values = Object.keys(synonyms) as Value[]
  const keyword = toKeyword(text)
  const match = values.find(
    value => keyword === value.toLowerCase() || synonyms[value].includes(keyword)
  )
  if (!match) throw new InputError(`must be one of ${values.join(', ')}`)
  return match
}

function splitDate(text: string): string[] {
  const yearFirst = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/.exec(text)
  if (yearFirst) return yearFirst.slice(1)
  const [, first, separator, second, year] = /^(\d\d?)([-./])(\d\d?)\2(\d{4})$/.exec(text) ?? []
  if (!first || !second || !year) {
    throw new InputError('must be a date with a four-digit year, as 31.12.2027 or 2027-12-31')
  }
  // Dots always mean day first. Slashes and hyphens are also written month first.
  if (separator === '.' || Number(first) > 12 || Number(first) === Number(second)) {
    return [year, second, first]
  }
  if (Number(second) > 12) return [year, first, second]
  throw new InputError(
    'is ambiguous between day first and month first; write DD.MM.YYYY or YYYY-MM-DD'
  )
}

const calendarDateSchema = z.iso.date().startsWith('2')

export function parseDate(text: string): CalendarDate {
  const date = splitDate(text.replace(TIME_SUFFIX_PATTERN, ''))
    .map(part => part.padStart(2, '0'))
    .join('-')
  if (!calendarDateSchema.safeParse(date).success) {
    throw new InputError('is not a calendar date in the years 2000 to 2999')
  }
  return date
}

export function parseAmount(text: string): number {
  const digits = text.replace(CURRENCY_PATTERN, '').replace(/\s/g, '')
  const groupSeparator = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d\d?)?$/.exec(digits)?.[1]
  const isTurkishPrice = groupSeparator === '.' && CURRENCY_PATTERN.test(text)
  if (groupSeparator && /^\d+\D\d+$/.test(digits) && !isTurkishPrice) {
    throw new InputError('is ambiguous between thousands and decimals; write 1250 or 1.250,00')
  }
  const decimal = groupSeparator ? digits.replaceAll(groupSeparator, '') : digits
  const amount = parseDecimal(decimal)
  if (!(amount <= MAX_AMOUNT) || /[.,]\d{3}/.test(decimal)) {
    throw new InputError(`must be an amount in lira up to ${MAX_AMOUNT}, as 750 or 749,90`)
  }
  return amount
}

/**
 * Also guards text after a delimiter: a spreadsheet in another locale splits the row on a different
 * character, which starts a new cell there.
 */
export function escapeFormulas(text: string): string {
  return text.replace(/(^|[,;\t\n])(?=['" ]*[=+\-@＝＋－＠])/g, "$1'")
}

export function unescapeFormulas(text: string): string {
  return text.replace(/(^|[,;\t\n])'(?=['" ]*[=+\-@＝＋－＠])/g, '$1')
}
