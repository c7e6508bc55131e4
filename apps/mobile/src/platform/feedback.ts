import type { Language } from '@patiyol/shared'
import type { SoundPack } from './notifications'

export interface Speech {
  /**
   * Speaks over lowered music, with the screen locked too. Resolves once the utterance is queued.
   * It replaces any unfinished utterance, except one that was spoken with `isUrgent`.
   */
  speakText(text: string, options: { language: Language; isUrgent?: boolean }): Promise<void>
  stopSpeaking(): Promise<void>
}

export interface SoundPlayer {
  playSound(soundPack: Exclude<SoundPack, 'system'>): Promise<void>
}

export type HapticKind = 'selection' | 'success' | 'warning'

export interface Haptics {
  /** Never throws. A `warning` also vibrates while the app is in the background. */
  playHaptic(kind: HapticKind): void
}
