import fc from 'fast-check'
import { expect, test } from 'vitest'
import { mergeStrayDrafts } from './merge-stray'
import { toStrayDraft, type StrayDraft } from './stray-form'

const text = fc.constantFrom('', 'a', 'b')
const draftArbitrary: fc.Arbitrary<StrayDraft> = fc.record({
  species: fc.constantFrom('cat', 'dog'),
  name: text,
  earTag: text,
  note: text,
  neutered: fc.constantFrom('yes', 'no', 'unknown'),
  position: fc.record({ lat: fc.constantFrom(40, 41), lng: fc.constant(29) }),
  photos: fc.subarray(['key1', 'key2', 'key3']),
  vaccines: fc
    .subarray(['Rabies', 'FeLV', 'HCPCh'])
    .map(names => names.map(name => ({ name, date: '2027-01-01' }))),
})

test('a draft is unchanged when the other side changed nothing, or saved the same draft', () => {
  fc.assert(
    fc.property(draftArbitrary, draftArbitrary, (base, local) => {
      for (const remote of [base, local])
        expect(mergeStrayDrafts({ base, local, remote })).toEqual({
          draft: local,
          conflictingFields: [],
        })
    })
  )
})

test('each change of either side is applied or reported', () => {
  fc.assert(
    fc.property(draftArbitrary, draftArbitrary, draftArbitrary, (base, local, remote) => {
      const { draft, conflictingFields } = mergeStrayDrafts({ base, local, remote })
      for (const field of ['species', 'name', 'earTag', 'note', 'neutered'] as const) {
        if (local[field] !== base[field]) expect(draft[field]).toBe(local[field])
        const isRemoteChangeLost = remote[field] !== base[field] && draft[field] !== remote[field]
        expect(conflictingFields.includes(field)).toBe(isRemoteChangeLost)
      }
      for (const side of [local, remote])
        for (const key of ['key1', 'key2', 'key3'])
          if (side.photos.includes(key) !== base.photos.includes(key))
            expect(draft.photos.includes(key)).toBe(side.photos.includes(key))
      expect(new Set(draft.photos).size).toBe(draft.photos.length)
    })
  )
})

test('a vaccine that both caregivers added is listed once', () => {
  const base = toStrayDraft(undefined)
  const createDraft = () => ({ ...base, vaccines: [{ name: 'Rabies', date: '2027-01-01' }] })
  const { draft } = mergeStrayDrafts({ base, local: createDraft(), remote: createDraft() })
  expect(draft.vaccines).toHaveLength(1)
})
