import type { Hazard } from '@patiyol/shared'
import { useState } from 'react'
import { hasErrorCode, isConnectionError } from '../../api/api-error'
import { findDuplicateHazard, sendHazardReport } from '../../services/hazards/hazard-reports'
import { saveHazardDraft } from '../../services/hazards/hazard-drafts'
import type { HazardFormOutput } from '../../services/map/point-form'
import { usePointMutation } from '../map/use-point-mutation'
import { useIsOnline } from '../server/use-is-online'
import { useServerMutation } from '../server/use-server-mutation'
import { markErrorHandled } from '../use-error-handler'
import { useLocalMutation } from '../use-local-data'

type DuplicateAnswer = 'confirm' | 'create' | 'cancel'
type SubmissionOutcome = 'reported' | 'confirmed' | 'edited' | 'drafted'

export interface DuplicatePrompt {
  hazard: Hazard
  isOpen: boolean
  onAnswer: (answer: DuplicateAnswer) => void
}

interface HazardSubmission {
  submitHazard: (values: HazardFormOutput) => Promise<SubmissionOutcome>
  errorMessage: string | null
  /** The request failed for a temporary cause, and the report was stored for a later attempt. */
  hasSavedDraft: boolean
  duplicatePrompt: DuplicatePrompt | null
}

export function useHazardSubmission(): HazardSubmission {
  const isOnline = useIsOnline()
  const [duplicatePrompt, setDuplicatePrompt] = useState<DuplicatePrompt | null>(null)
  const draftMutation = useLocalMutation(saveHazardDraft)
  const sendMutation = usePointMutation(sendHazardReport)
  const lookupMutation = useServerMutation(
    (_api, values: HazardFormOutput, context) => findDuplicateHazard(context, values),
    {
      requiresSignIn: false,
      invalidatedKeys: [],
    }
  )

  /** Resolves to the id of the hazard to confirm in place of a new report. */
  async function resolveDuplicate(values: HazardFormOutput): Promise<string | null> {
    const hazard = await lookupMutation.mutateAsync(values)
    if (!hazard) return null
    const answer = await new Promise<DuplicateAnswer>(onAnswer =>
      setDuplicatePrompt({ hazard, isOpen: true, onAnswer })
    )
    setDuplicatePrompt(prompt => prompt && { ...prompt, isOpen: false })
    if (answer !== 'cancel') return answer === 'confirm' ? hazard.id : null
    const cancellation = new Error('The duplicate prompt was dismissed')
    markErrorHandled(cancellation)
    throw cancellation
  }

  async function submitHazard(values: HazardFormOutput): Promise<SubmissionOutcome> {
    for (const mutation of [draftMutation, lookupMutation, sendMutation]) mutation.reset()
    if (!values.isNew)
      return sendMutation.mutateAsync({ values, duplicateId: null }).then(() => 'edited')
    if (!isOnline) return draftMutation.mutateAsync(values).then(() => 'drafted')
    try {
      const duplicateId = await resolveDuplicate(values)
      await sendMutation.mutateAsync({ values, duplicateId })
      return duplicateId ? 'confirmed' : 'reported'
    } catch (error) {
      if (
        isConnectionError(error) ||
        hasErrorCode(error, 'quota_exceeded', 'rate_limited', 'internal_error')
      )
        await draftMutation.mutateAsync(values)
      throw error
    }
  }

  return {
    submitHazard,
    duplicatePrompt,
    errorMessage: lookupMutation.errorMessage ?? sendMutation.errorMessage,
    hasSavedDraft: draftMutation.isSuccess,
  }
}
