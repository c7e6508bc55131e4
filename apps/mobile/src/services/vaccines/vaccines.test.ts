import { PROTOCOLS, type ProtocolKey } from '@patiyol/shared'
import { afterEach, describe, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { selectPet } from '../../database/repositories/pets'
import { selectLatestVet } from '../../database/repositories/vaccine-doses'
import { savePet, setPetArchived, type PetInput } from '../pets/save-pet'
import { createBookletFormSchema, EMPTY_BOOKLET_ENTRY, toBookletDoses } from './booklet-form'
import { createDoseFormSchema } from './dose-form'
import { deleteDose, editDose, endSeries, recordDoses, type DoseInput } from './dose-records'
import {
  createProtocolFormSchema,
  getDefaultProtocolKeys,
  getEstimatedBirthDate,
} from './protocol-form'
import { createVaccineFormSchema, toVaccineFormValues } from './vaccine-form'
import { applyProtocol, editVaccineItem } from './vaccine-items'
import { loadVaccineRecord } from './vaccine-record'
import { loadSchedules } from './vaccine-schedule'

const TODAY = '2027-03-10'
const PUPPY = { birthDate: '2026-12-06' }
const ADULT = { birthDate: '2020-05-07' }

afterEach(disposeFakePlatforms)

async function createPatient(petInput: Partial<PetInput>, protocolKeys?: ProtocolKey[]) {
  const { context, platform, pets } = await createSeededPlatform({ pets: [petInput] })
  const pet = pets[0]!
  const items = await applyProtocol(context, { pet, protocolKeys })
  const itemId = items[0]!.id
  const loadRecord = async () =>
    loadVaccineRecord(context, (await context.database.read(db => selectPet(db, pet.id)))!)
  return {
    context,
    platform,
    pet,
    items,
    itemId,
    loadRecord,
    t: context.i18n.t,
    recordDose: (givenDate: string, fields?: Partial<DoseInput>) =>
      recordDoses(context, [{ itemId, givenDate, ...fields }]),
    listDueDates: async () => (await loadRecord()).plannedDoses.map(({ dueDate }) => dueDate),
    listSchedules: async () => (await loadSchedules(context, { pets, today: TODAY })).get(pet.id)!,
  }
}

test('applying a protocol twice adds nothing twice and keeps the overrides', async () => {
  const { context, pet, items, itemId } = await createPatient(PUPPY)
  expect(items.map(item => item.protocolKey)).toEqual([
    'dhppi',
    'rabies',
    'bordetella',
    'lyme',
    'leishmania',
  ])
  await editVaccineItem(context, { id: itemId, isStopped: true })

  const reappliedItems = await applyProtocol(context, {
    pet,
    protocolKeys: ['dhppi', 'leptospira', 'felv'],
  })
  expect(reappliedItems).toMatchObject([
    { id: itemId, isStopped: true },
    ...items.slice(1),
    { protocolKey: 'leptospira' },
  ])
})

test('reopening a protocol does not reselect the optional items that were left out', () => {
  expect(getDefaultProtocolKeys(PROTOCOLS.dog, [null])).toHaveLength(5)
  expect(getDefaultProtocolKeys(PROTOCOLS.dog, ['rabies'])).toEqual(['dhppi'])
})

test('a dog corrected to a cat gets FeLV preselected, although rabies is already applied', () => {
  expect(
    getDefaultProtocolKeys(PROTOCOLS.cat, ['dhppi', 'rabies'], { isNewSpecies: true })
  ).toEqual(['hcpch', 'felv'])
})

test('the dose form refuses a second dose of an item on the same date', async () => {
  const { t, itemId, recordDose, listSchedules } = await createPatient(ADULT, ['rabies'])
  await recordDose(TODAY)
  const schema = createDoseFormSchema(t, await listSchedules(), { ...ADULT, today: TODAY })
  const values = { givenDate: TODAY, vet: '', itemIds: [itemId], details: {} }
  expect(schema.safeParse(values).error?.issues).toMatchObject([
    { path: ['givenDate'], message: 'Rabies is already recorded on this date.' },
  ])
  expect(schema.safeParse({ ...values, givenDate: '2026-03-10' }).success).toBe(true)
})

test('without a birth date the age group is required, and an estimate selects the puppy series', async () => {
  const { context, pet, t, listDueDates } = await createPatient({}, ['dhppi'])
  expect(await listDueDates()).toEqual([TODAY, '2027-04-07'])
  const schema = createProtocolFormSchema(t, false)
  const input = { protocolKeys: ['dhppi'], ageGroup: 'young', ageCount: '5', ageUnit: 'weeks' }
  for (const changes of [{ ageGroup: null }, { ageCount: '' }, { ageCount: '27' }]) {
    expect(schema.safeParse({ ...input, ...changes }).error?.issues).toMatchObject([
      { path: Object.keys(changes) },
    ])
  }

  const values = schema.parse(input)
  await applyProtocol(context, {
    pet,
    ...values,
    estimatedBirthDate: getEstimatedBirthDate(values, TODAY),
  })
  expect(await listDueDates()).toEqual(['2027-03-31', '2027-04-28', '2027-05-26', '2027-08-04'])
})

describe('overrides', () => {
  test('a changed due date survives a backfilled dose, and the next dose clears it', async () => {
    const { context, itemId, recordDose, listDueDates } = await createPatient(ADULT, ['rabies'])
    await recordDose('2026-03-01')
    await editVaccineItem(context, { id: itemId, dueDateOverride: '2027-03-25' })
    await recordDose('2025-03-01')
    expect(await listDueDates()).toEqual(['2027-03-25'])

    const undoDose = await recordDose(TODAY)
    expect(await listDueDates()).toEqual(['2028-03-10'])
    await undoDose()
    expect(await listDueDates()).toEqual(['2027-03-25'])
  })

  test('a changed interval outlasts later doses', async () => {
    const { context, itemId, recordDose, listDueDates } = await createPatient(ADULT, ['dhppi'])
    await editVaccineItem(context, { id: itemId, intervalCount: 3, intervalUnit: 'years' })
    await recordDose(TODAY, { isBooster: true })
    expect(await listDueDates()).toEqual(['2030-03-10'])
  })

  test('each change moves the schedule, and its undo restores the record', async () => {
    const { context, itemId, recordDose, loadRecord, listDueDates } = await createPatient(PUPPY, [
      'bordetella',
    ])
    await recordDose('2027-03-01', { vet: 'Moda Clinic', batch: 'B1' })
    const expectedRecord = await loadRecord()
    const doseId = expectedRecord.givenDoses[0]!.id

    for (const [applyChange, expectedDates] of [
      [() => endSeries(context, itemId), ['2028-03-01']],
      [() => editVaccineItem(context, { id: itemId, isStopped: true }), []],
      [() => editVaccineItem(context, { id: itemId, boosterWeeksOverride: 3 }), ['2027-03-22']],
      [() => editDose(context, { id: doseId, givenDate: '2027-03-05', vet: null }), ['2027-04-02']],
      [() => deleteDose(context, doseId), [TODAY, '2027-04-07']],
    ] as const) {
      const undoChange = await applyChange()
      expect(await listDueDates()).toEqual(expectedDates)
      await undoChange()
      expect(await loadRecord()).toEqual(expectedRecord)
    }
  })

  test.each(['', '0', '1,5', '-2', '121'])(
    'an interval of "%s" months is refused',
    async intervalCount => {
      const { t } = await createPatient(ADULT)
      const values = {
        ...toVaccineFormValues(t, undefined, TODAY),
        name: 'Corona',
        repeatMode: 'interval',
        intervalCount,
      }
      expect(
        createVaccineFormSchema(t, { ...ADULT, today: TODAY }).safeParse(values).error?.issues
      ).toMatchObject([{ path: ['intervalCount'], message: 'Enter a whole number from 1 to 120.' }])
    }
  )
})

describe('a changed pet', () => {
  test('a later birth date keeps the doses and withdraws an impossible booster', async () => {
    const { context, pet, recordDose, loadRecord, listDueDates } = await createPatient(ADULT, [
      'dhppi',
    ])
    await recordDose('2026-12-20', { isBooster: true })
    await recordDose('2027-03-01', { isBooster: true })
    expect(await listDueDates()).toEqual(['2028-03-01'])

    await savePet(context, { ...pet, ...PUPPY })
    expect(await listDueDates()).toEqual(['2027-03-29', '2027-06-06'])
    expect((await loadRecord()).givenDoses.map(dose => dose.invalidText)).toEqual([
      null,
      expect.stringContaining('under 6 weeks'),
    ])
  })

  test('another species keeps every dose, and plans only the items that it shares', async () => {
    const { context, pet, items, loadRecord } = await createPatient(ADULT, [
      'dhppi',
      'rabies',
      'external-parasites',
    ])
    await recordDoses(
      context,
      items.map(({ id }) => ({ itemId: id, givenDate: TODAY }))
    )
    const dogRecord = await loadRecord()

    for (const [species, expectedNames] of [
      ['cat', ['Fleas and ticks', 'Rabies']],
      ['rabbit', []],
    ] as const) {
      await savePet(context, { ...pet, species })
      const { givenDoses, plannedDoses } = await loadRecord()
      expect(givenDoses).toEqual(dogRecord.givenDoses)
      expect(plannedDoses.map(({ name }) => name)).toEqual(expectedNames)
    }
    await savePet(context, pet)
    expect(await loadRecord()).toEqual(dogRecord)
  })

  test('an archived pet keeps its history and has nothing due', async () => {
    const { context, pet, recordDose, loadRecord } = await createPatient(ADULT)
    await recordDose(TODAY)
    await context.i18n.changeLanguage('tr')
    await setPetArchived(context, { petId: pet.id, isArchived: true })
    expect(await loadRecord()).toMatchObject({
      givenDoses: [{ name: 'Karma aşısı', fullName: 'Karma aşısı (DHPPi)' }],
      plannedDoses: [],
    })
  })
})

describe('booklet', () => {
  test.each([
    [{ lastDate: '2027-03-01', earlierDosesAnswer: 'yes' }, ['2028-03-01']],
    [{ lastDate: '2027-03-01', earlierDosesAnswer: 'no' }, ['2027-03-29']],
    [{ lastDate: '2027-03-01', earlierDosesAnswer: 'unknown' }, ['2027-03-29']],
    [{ noDateAnswer: 'unknown' }, [TODAY, '2027-04-07']],
    [{ noDateAnswer: 'never' }, [TODAY, '2027-04-07']],
  ] as const)('an adult’s answer %j gives %j', async (entry, expectedDates) => {
    const { context, listSchedules, listDueDates } = await createPatient(ADULT, ['dhppi'])
    await recordDoses(
      context,
      toBookletDoses({ entries: [{ ...EMPTY_BOOKLET_ENTRY, ...entry }] }, await listSchedules())
    )
    expect(await listDueDates()).toEqual(expectedDates)
  })

  test('a puppy’s earlier doses count by date, and a yes cannot finish its series', async () => {
    const { context, t, listSchedules, loadRecord } = await createPatient(PUPPY, ['dhppi'])
    const schedules = await listSchedules()
    const schema = createBookletFormSchema(t, schedules, TODAY)
    const createInput = (date: string) => ({
      entries: [
        {
          ...EMPTY_BOOKLET_ENTRY,
          lastDate: '2027-02-28',
          earlierDosesAnswer: 'yes',
          earlierDoses: [{ date }],
        },
      ],
    })
    for (const date of ['2027-02-28', '2026-12-05']) {
      expect(schema.safeParse(createInput(date)).error?.issues).toMatchObject([
        { path: ['entries', 0, 'earlierDoses', 0, 'date'] },
      ])
    }

    await recordDoses(context, toBookletDoses(schema.parse(createInput('2027-01-31')), schedules))
    expect((await loadRecord()).plannedDoses).toMatchObject([
      { dueDate: '2027-03-28', seriesLabel: 'Dose 3 of 4' },
      { dueDate: '2027-06-06', seriesLabel: 'Dose 4 of 4' },
    ])
  })
})

test('a failed visit saves none of its changes', async () => {
  const { context, platform, itemId, recordDose, loadRecord } = await createPatient(ADULT)
  await editVaccineItem(context, { id: itemId, dueDateOverride: '2027-03-25' })
  const expectedRecord = await loadRecord()
  platform.controls.failNextSqliteWrite('vaccine_doses')
  await expect(recordDose(TODAY)).rejects.toThrow()
  expect(await loadRecord()).toEqual(expectedRecord)
})

test('the remembered vet is the pet’s latest, or else another pet’s', async () => {
  const { context, pet, recordDose } = await createPatient(ADULT)
  const loadVet = (petId: string) => context.database.read(db => selectLatestVet(db, petId))
  await recordDose('2026-03-01', { vet: 'Moda Clinic' })
  await recordDose('2025-03-01', { vet: 'Former Clinic' })
  const cat = await savePet(context, { name: 'Pamuk', species: 'cat' })
  expect(await loadVet(cat.id)).toBe('Moda Clinic')

  const [catItem] = await applyProtocol(context, { pet: cat })
  await recordDose(TODAY, { itemId: catItem!.id, vet: 'Cat Clinic' })
  expect([await loadVet(pet.id), await loadVet(cat.id)]).toEqual(['Moda Clinic', 'Cat Clinic'])
})
