import type { Pet } from '@patiyol/mobile/src/database/schema/pets'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { recordDoses } from '@patiyol/mobile/src/services/vaccines/dose-records'
import { applyProtocol, editVaccineItem } from '@patiyol/mobile/src/services/vaccines/vaccine-items'
import { readClock } from '@patiyol/mobile/src/store/clock-store'
import { addDays, type ProtocolKey } from '@patiyol/shared'
import type { SamplePets } from './pets'

/** Offsets are in days from today. */
interface SampleItem {
  key: ProtocolKey
  givenOffsets?: number[]
  dueOffset?: number
  isBooster?: boolean
}

const PUPPY_ITEMS: SampleItem[] = [
  { key: 'bordetella', givenOffsets: [-31] },
  { key: 'dhppi', givenOffsets: [-25] },
  { key: 'lyme', dueOffset: 3 },
  { key: 'rabies', dueOffset: 10 },
  { key: 'leishmania' },
]
const CAT_ITEMS: SampleItem[] = [
  { key: 'hcpch', givenOffsets: [-1240, -871, -502, -130], isBooster: true },
  { key: 'rabies', givenOffsets: [-1105, -740, -370] },
  { key: 'internal-parasites', givenOffsets: [-370, -222, -130, -40] },
]

async function addSampleItems(
  context: ServiceContext,
  pet: Pet,
  samples: SampleItem[]
): Promise<void> {
  const { today } = readClock(context.platform.clock)
  const items = await applyProtocol(context, { pet, protocolKeys: samples.map(({ key }) => key) })
  for (const { id, protocolKey } of items) {
    const { givenOffsets, dueOffset, isBooster } =
      samples.find(({ key }) => key === protocolKey) ?? {}
    if (givenOffsets) {
      await recordDoses(
        context,
        givenOffsets.map(offset => ({
          itemId: id,
          givenDate: addDays(today, offset),
          vet: 'Örnek Klinik',
          batch: `A${4000 + offset}`,
          isBooster,
        }))
      )
    }
    if (dueOffset)
      await editVaccineItem(context, { id, dueDateOverride: addDays(today, dueOffset) })
  }
}

export async function addSampleVaccines(context: ServiceContext, pets: SamplePets): Promise<void> {
  await addSampleItems(context, pets.puppy, PUPPY_ITEMS)
  await addSampleItems(context, pets.cat, CAT_ITEMS)
}
