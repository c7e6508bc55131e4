import type { Language } from '@patiyol/shared'
import { speak, stop } from 'expo-speech'
import { Platform } from 'react-native'
import type { Speech } from '../feedback'
import { startDucking, stopDucking } from './audio'

/** After this long an utterance counts as finished: an engine that has shut down reports nothing. */
const MAX_UTTERANCE_DURATION_MS = 20_000
const IOS_LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-US' }

interface Utterance {
  text: string
  language: Language
  isUrgent?: boolean
}

/** Keeps its own queue, because the engine's can only be cleared as a whole. */
export function createSpeech(): Speech {
  let queuedUtterances: Utterance[] = []
  let currentUtterance: Utterance | undefined
  let startedAtMs = 0

  async function speakNextUtterance(): Promise<void> {
    const isInterrupting = currentUtterance !== undefined
    const utterance = (currentUtterance = queuedUtterances.shift())
    startedAtMs = Date.now()
    if (isInterrupting) await stop()
    if (currentUtterance !== utterance) return
    // The audio session is refused during a phone call.
    await (utterance ? startDucking() : stopDucking()).catch(() => undefined)
    if (!utterance || currentUtterance !== utterance) return

    function handleEnd(): void {
      if (currentUtterance !== utterance) return
      currentUtterance = undefined
      void speakNextUtterance()
    }
    speak(utterance.text, {
      // Android reads the whole string as a language code, so `tr-TR` would not match.
      language: Platform.OS === 'ios' ? IOS_LOCALES[utterance.language] : utterance.language,
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    })
  }

  return {
    async speakText(text, options) {
      const isStalled = Date.now() - startedAtMs > MAX_UTTERANCE_DURATION_MS
      const keptUtterances = isStalled ? [] : queuedUtterances.filter(({ isUrgent }) => isUrgent)
      queuedUtterances = [...keptUtterances, { text, ...options }]
      if (isStalled || !currentUtterance?.isUrgent) await speakNextUtterance()
    },
    async stopSpeaking() {
      queuedUtterances = []
      if (currentUtterance) await speakNextUtterance()
    },
  }
}
