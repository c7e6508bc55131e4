import { expect, test } from 'vitest'
import { normalizePhoneNumber, parseDecimal } from '.'

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['', NaN],
  ['1e3', NaN],
  ['4,5,6', NaN],
])('parseDecimal(%j) is %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected)
})

test.each([
  ['0532 123 45 67', '+905321234567'],
  ['+49 30 901820', '+4930901820'],
  ['123', null],
])('normalizePhoneNumber(%j) is %j', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected)
})
