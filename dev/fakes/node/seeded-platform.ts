import type { Pet } from '@patiyol/mobile/src/database/schema/pets'
import { createAppRuntime } from '@patiyol/mobile/src/services/app-runtime'
import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { syncNotifications } from '@patiyol/mobile/src/services/notifications/sync-notifications'
import { savePet, type PetInput } from '@patiyol/mobile/src/services/pets/save-pet'
import { updateSettings } from '@patiyol/mobile/src/services/settings/settings'
import type { ThemeName } from '@patiyol/mobile/src/theme/colors'
import { loadSampleData } from '../../samples/load-sample-data'
import { createFakePlatform, type FakePlatform, type FakePlatformOptions } from './fake-platform'

export interface SeededPlatform {
  platform: FakePlatform
  context: ServiceContext
  /** The saved `pets` option, in its order. */
  pets: Pet[]
}

export interface SeedOptions extends FakePlatformOptions {
  theme?: ThemeName
  /** Defaults to true. False is a fresh install, on which no permission has been requested. */
  isOnboarded?: boolean
  hasSampleData?: boolean
  /** Each defaults to a dog named Zeytin. The first one is active. */
  pets?: Partial<PetInput>[]
  /** Runs last. */
  seed?: (context: ServiceContext, seeded: SeededPlatform) => Promise<unknown>
}

/** A fake platform whose database has been filled through the real services. */
export async function createSeededPlatform({
  theme,
  isOnboarded = true,
  hasSampleData = false,
  pets: petInputs = [],
  seed,
  ...platformOptions
}: SeedOptions = {}): Promise<SeededPlatform> {
  const platform = createFakePlatform({
    ...(!isOnboarded && { notificationPermission: 'undetermined', locationAccess: 'undetermined' }),
    ...platformOptions,
  })
  const context = await createAppRuntime(platform).getContext()
  await updateSettings(context, { isOnboarded, ...(theme && { theme }) })
  if (hasSampleData) await loadSampleData(context)

  const pets: Pet[] = []
  for (const input of petInputs) {
    pets.push(await savePet(context, { name: 'Zeytin', species: 'dog', ...input }))
  }
  if (pets[0]) await updateSettings(context, { activePetId: pets[0].id })

  const seeded = { platform, context, pets }
  await seed?.(context, seeded)
  await syncNotifications(context)
  return seeded
}
