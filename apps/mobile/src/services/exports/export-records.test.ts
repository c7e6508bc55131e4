import ICAL from 'ical.js'
import { afterEach, expect, test, vi } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { insertVaccineItems } from '../../database/repositories/vaccine-items'
import { editVaccineItem } from '../vaccines/vaccine-items'
import { shareDoseCalendar, shareHealthRecord } from './export-records'

afterEach(() => {
  disposeFakePlatforms()
  vi.unstubAllEnvs()
})

async function createExportFixture({ pet: petInput = {}, items = [], ...options }) {
  const {
    context,
    platform,
    pets: [pet],
  } = await createSeededPlatform({ pets: [petInput], ...options })
  for (const [index, item] of items.entries()) {
    await context.database.write(db =>
      insertVaccineItems(db, [
        { id: `item-${index}`, petId: pet.id, customName: 'Mantar', ...item },
      ])
    )
  }
  function readSharedFile() {
    const file = platform.controls.getRecordings().sharedFiles.at(-1)
    return file && { ...file, text: new TextDecoder('utf-8', { fatal: true }).decode(file.bytes) }
  }
  return {
    context,
    controls: platform.controls,
    exportPdf: () => shareHealthRecord(context, pet).then(readSharedFile),
    exportCalendar: () => shareDoseCalendar(context, pet).then(readSharedFile),
  }
}

function parseEvents(text) {
  return ICAL.Component.fromString(text).getAllSubcomponents('vevent')
}

test.each([
  ['Şeker/Paşa: 50% #1?', 'patiyol-seker-pasa-50-1-2027-03-10.pdf', 'Şeker/Paşa: 50% #1?'],
  ['🐶', 'patiyol-2027-03-10.pdf', '🐶'],
  ['<b>Tom & Co', 'patiyol-b-tom-co-2027-03-10.pdf', '&lt;b&gt;Tom &amp; Co'],
])(
  'the PDF of %s has a valid file name and shows the name literally',
  async (name, fileName, expectedMarkup) => {
    const file = await (await createExportFixture({ pet: { name } })).exportPdf()
    expect(file).toMatchObject({ fileName, mimeType: 'application/pdf' })
    expect(file.text).toContain(`<h1>${expectedMarkup}</h1>`)
  }
)

test('markup in any field of the PDF stays text', async () => {
  const markup = '<script>x</script>'
  const { exportPdf } = await createExportFixture({
    pet: { name: markup, breed: markup, microchip: markup },
    items: [{ customName: markup, startDate: '2027-04-01' }],
  })
  const { text } = await exportPdf()
  expect(text).not.toContain('<script>')
  expect(text.match(/&lt;script&gt;/g)).toHaveLength(5)
})

test.each(['America/Bogota', 'Pacific/Auckland'])(
  'the birth date does not move in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone)
    const { exportPdf } = await createExportFixture({ timeZone, pet: { birthDate: '2020-05-07' } })
    expect((await exportPdf()).text).toContain('<dd>7 May 2020</dd>')
  }
)

test('calendar lines are valid UTF-8 within 75 octets, and parsing returns the name', async () => {
  const customName = `Kuduz, karma; a\\b${'ğ🐶'.repeat(20)}`
  const { exportCalendar } = await createExportFixture({
    items: [{ customName, startDate: '2027-04-01' }],
  })
  const { text } = await exportCalendar()

  const lines = text.split('\r\n')
  expect(lines.pop()).toBe('')
  for (const line of lines) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75)
    expect(line).not.toMatch(/[\r\n\uFFFD]/)
  }
  expect(parseEvents(text)[0].getFirstPropertyValue('summary')).toBe(`Zeytin: ${customName}`)
})

test('an event keeps its date across time zones and its UID across exports', async () => {
  const { context, controls, exportCalendar } = await createExportFixture({
    items: [{ startDate: '2027-12-31' }],
  })
  for (const timeZone of ['Europe/Istanbul', 'America/Los_Angeles']) {
    vi.stubEnv('TZ', timeZone)
    controls.setTimeZone(timeZone)
    expect((await exportCalendar()).text.split('\r\n')).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20271231',
        'DTEND;VALUE=DATE:20280101',
        'UID:item-0-1@patiyol',
      ])
    )
  }
  await editVaccineItem(context, { id: 'item-0', dueDateOverride: '2028-01-05' })
  expect((await exportCalendar()).text.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20280105', 'UID:item-0-1@patiyol'])
  )
})

test('each dose from today on is one event with three alarms', async () => {
  const { exportCalendar } = await createExportFixture({
    items: ['2027-03-09', '2027-03-10', '2027-06-01'].map(startDate => ({ startDate })),
  })
  const file = await exportCalendar()
  expect(file).toMatchObject({
    fileName: 'patiyol-zeytin-2027-03-10.ics',
    mimeType: 'text/calendar',
  })
  const events = parseEvents(file.text)
  expect(events.map(event => String(event.getFirstPropertyValue('dtstart')))).toEqual([
    '2027-03-10',
    '2027-06-01',
  ])
  for (const event of events) {
    expect(
      event
        .getAllSubcomponents('valarm')
        .map(alarm => String(alarm.getFirstPropertyValue('trigger')))
    ).toEqual(['-P6DT15H', '-PT15H', 'PT9H'])
  }
})

test('a calendar without events is not shared', async () => {
  expect(await (await createExportFixture({})).exportCalendar()).toBeUndefined()
})
