import { expect, test } from 'vitest'
import { insertNoBreakSpaces } from './line-breaks'

test.each([
  'Tiroit hapı, 2,5~mg',
  'Call +90~532~123~45~67.',
  'Dose 2~of 4~· 7~Mar',
  '12 weeks old',
  'Zeytin silinsin~mi?',
  'Kayıtlı mikroçip',
])('%s has a no-break space at each tilde', expected => {
  expect(insertNoBreakSpaces(expected.replaceAll('~', ' '))).toBe(
    expected.replaceAll('~', '\u00A0')
  )
})
