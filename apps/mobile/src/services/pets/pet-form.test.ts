import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createI18n } from '../../i18n/create-i18n'
import { createFormatter } from '../../i18n/formatter'
import { estimateBirthDate, getAge } from './pet-age'
import { createPetFormSchema, toPetFormValues, toPetInput } from './pet-form'

const TODAY = '2027-03-31'
const i18n = createI18n('tr')

function submitPetForm(pet, changes) {
  const values = {
    ...toPetFormValues(pet, TODAY, createFormatter(i18n)),
    species: 'cat',
    ...changes,
  }
  return toPetInput(createPetFormSchema(i18n.t, TODAY).parse(values), pet, TODAY)
}

test('a new pet has no default species', () => {
  const values = toPetFormValues(null, TODAY, createFormatter(i18n))
  expect(createPetFormSchema(i18n.t, TODAY).safeParse(values).error?.issues).toMatchObject([
    { path: ['name'] },
    { path: ['species'] },
  ])
})

test('typed values are normalized', () => {
  expect(
    submitPetForm(null, {
      name: ' Pamuk ',
      weightKg: '4,5',
      microchip: '999 000 000 000 002',
      contactPhone: '0532 123 45 67',
    })
  ).toMatchObject({
    name: 'Pamuk',
    weightKg: 4.5,
    microchip: '999000000000002',
    contactPhone: '+905321234567',
  })
})

test('an estimated age becomes a birth date', () => {
  expect(
    submitPetForm(null, { name: 'Pamuk', ageMode: 'estimate', ageCount: '1,5', ageUnit: 'years' })
  ).toMatchObject({ birthDate: '2025-09-30', isBirthDateEstimated: true })
})

test('saving an unchanged estimated age keeps the birth date', () => {
  const pet = { name: 'Pamuk', birthDate: '2020-07-14', isBirthDateEstimated: true }
  expect(submitPetForm(pet, { name: 'Paşa' }).birthDate).toBe('2020-07-14')
})

test('getAge inverts estimateBirthDate', () => {
  const ageArbitrary = fc.oneof(
    fc.record({ unit: fc.constant('weeks'), count: fc.integer({ min: 1, max: 20 }) }),
    fc.record({ unit: fc.constant('months'), count: fc.integer({ min: 5, max: 23 }) }),
    fc.record({ unit: fc.constant('years'), count: fc.integer({ min: 2, max: 80 }) })
  )
  fc.assert(
    fc.property(ageArbitrary, age => {
      expect(getAge(estimateBirthDate(age, TODAY), TODAY)).toEqual(age)
    })
  )
})
