import { LANGUAGES } from '@patiyol/shared'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { SOUND_PACKS } from '../platform/notifications'
import { THEME_NAMES } from '../theme/colors'

/** `catch` supplies the default of a key that was never stored. */
export const settingsSchema = z.object({
  isOnboarded: z.boolean().catch(false),
  activePetId: z.string().nullable().catch(null),
  theme: z.enum(THEME_NAMES).catch('light'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  soundPack: z.enum(SOUND_PACKS).catch('system'),
  walkerWeightKg: z.number().positive().catch(70),
  isVoiceEnabled: z.boolean().catch(true),
  voiceEveryM: z.number().positive().catch(500),
  voiceEveryMin: z.number().positive().catch(5),
  isCrashReportingEnabled: z.boolean().catch(true),
  dealCity: z.string().nullable().catch(null),
  userId: z.string().nullable().catch(null),
  nearbyAlerts: z.enum(['undetermined', 'allowed', 'declined']).catch('undetermined'),
})

export type Settings = z.infer<typeof settingsSchema>
export type SettingsStore = StoreApi<Settings>

export function createSettingsStore(storedValues: Record<string, unknown>): SettingsStore {
  return createStore(() => settingsSchema.parse(storedValues))
}
