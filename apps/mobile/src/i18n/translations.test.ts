import { expect, test } from 'vitest'
import { resolveLanguage } from './create-i18n'
import { en } from './en'
import { tr } from './tr'

// A singular form may spell out its count.
function getPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/{{(?!count\b)\w+/g))].sort()
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, getPlaceholders(value)])
  )
}

test('Turkish and English have the same keys and placeholders', () => {
  expect(getPlaceholders(tr)).toEqual(getPlaceholders(en))
})

test('the language follows the first supported device language', () => {
  expect(resolveLanguage('system', ['de', 'tr', 'en'])).toBe('tr')
  expect(resolveLanguage('system', ['de'])).toBe('en')
  expect(resolveLanguage('en', ['tr'])).toBe('en')
})
