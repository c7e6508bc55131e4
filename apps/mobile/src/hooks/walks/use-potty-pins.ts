import type { PottyKind } from '@patiyol/shared'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { recordWalkAction } from '../../services/walks/walk-actions'
import { useLocalMutation } from '../use-local-data'

const UNDO_TIMEOUT_MS = 10_000

interface PottyPinActions {
  /** The kind of the pin that can still be undone. */
  undoableKind: PottyKind | null
  addPin: (kind: PottyKind) => Promise<void>
  undoPin: () => Promise<void>
}

export function usePottyPins(): PottyPinActions {
  const { t } = useTranslation()
  const { mutateAsync: recordAction } = useLocalMutation(recordWalkAction)
  // An object, so that a second pin of the same kind restarts the timeout.
  const [lastPin, setLastPin] = useState<{ kind: PottyKind } | null>(null)

  useEffect(() => {
    if (!lastPin) return undefined
    const timer = setTimeout(() => setLastPin(null), UNDO_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [lastPin])

  return {
    undoableKind: lastPin?.kind ?? null,
    async addPin(kind) {
      await recordAction(kind)
      setLastPin({ kind })
      AccessibilityInfo.announceForAccessibility(t(`walks.pottyMarked.${kind}`))
    },
    async undoPin() {
      await recordAction('undoPin')
      setLastPin(null)
    },
  }
}
