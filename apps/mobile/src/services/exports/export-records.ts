import { foldText } from '@patiyol/shared'
import type { Pet } from '../../database/schema/pets'
import type { FileLocation } from '../../platform/files'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { readPhotoBase64 } from '../pets/pet-photos'
import { listCurrentMedicines } from '../reminders/reminder-queries'
import { loadVaccineRecord } from '../vaccines/vaccine-record'
import { renderDoseCalendar } from './dose-calendar'
import { renderHealthRecord } from './health-record-document'

/** ASCII only, which every file system and receiving app accepts. */
function getExportLocation(pet: Pet, suffix: string): FileLocation {
  const nameWords = foldText(pet.name).match(/[a-z0-9]+/g) ?? []
  return { root: 'cache', path: `exports/${['patiyol', ...nameWords, suffix].join('-')}` }
}

export async function shareHealthRecord(context: ServiceContext, pet: Pet): Promise<void> {
  const { platform, i18n } = context
  const { today } = readClock(platform.clock)
  const record = {
    ...(await loadVaccineRecord(context, pet)),
    medicines: await listCurrentMedicines(context, pet.id),
    photoBase64: await readPhotoBase64(context, pet.photoPath),
    pet,
    today,
  }
  const file = getExportLocation(pet, `${today}.pdf`)
  await platform.printer.renderPdf(renderHealthRecord(record, i18n), file)
  await platform.sharing.shareFile(file, {
    mimeType: 'application/pdf',
    title: i18n.t('exportFiles.pdf.shareTitle', { name: pet.name }),
  })
}

/** Returns the event count. A calendar without events is invalid, so it is not shared. */
export async function shareDoseCalendar(context: ServiceContext, pet: Pet): Promise<number> {
  const { platform, i18n } = context
  const { today, nowMs } = readClock(platform.clock)
  const { plannedDoses } = await loadVaccineRecord(context, pet)
  const doses = plannedDoses.filter(dose => dose.dueDate >= today)
  if (doses.length === 0) return 0

  const file = getExportLocation(pet, `${today}.ics`)
  await platform.files.writeFile(
    file,
    renderDoseCalendar({ petName: pet.name, doses, nowMs }, i18n.t)
  )
  await platform.sharing.shareFile(file, {
    mimeType: 'text/calendar',
    title: i18n.t('exportFiles.calendar.shareTitle', { name: pet.name }),
  })
  return doses.length
}
