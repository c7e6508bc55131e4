import type { Coordinates, Stray } from '@patiyol/shared'
import { useRef, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '../../api/api-error'
import type { ApiClient } from '../../api/client'
import { createStray, editStray, fetchStray } from '../../api/strays'
import { saveWithPhotos } from '../../services/server/photo-upload'
import { mergeStrayDrafts } from '../../services/strays/merge-stray'
import {
  createStrayFormSchema,
  toStrayDraft,
  type StrayDraft,
  type StrayValues,
} from '../../services/strays/stray-form'
import { describeStrayField } from '../../services/strays/stray-text'
import { useZodForm } from '../forms/use-zod-form'
import { useServerMutation } from '../server/use-server-mutation'
import { usePlatform } from '../use-service-context'
import { STRAY_MUTATION_OPTIONS } from './use-stray'

interface StrayFormState {
  form: UseFormReturn<StrayDraft, unknown, StrayValues>
  saveStray: (values: StrayValues) => Promise<Stray>
  errorMessage: string | null
  /** After a conflict, the other person's values that the next save would replace. */
  overwrittenValues: string[]
}

export function useStrayForm(params: {
  stray?: Stray
  position?: Coordinates | null
}): StrayFormState {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [strayId] = useState(() => params.stray?.id ?? platform.createUuid())
  const creationCountRef = useRef(0)
  const [baseStray, setBaseStray] = useState(params.stray)
  const [overwrittenValues, setOverwrittenValues] = useState<string[]>([])
  const form = useZodForm(createStrayFormSchema(t), toStrayDraft(params.stray, params.position))

  function rebaseDraft(latestStray: Stray, photoKeys: string[]): void {
    const remote = toStrayDraft(latestStray)
    const { draft, conflictingFields } = mergeStrayDrafts({
      base: toStrayDraft(baseStray),
      // By key, so that a save whose response was lost does not add its photos twice.
      local: { ...form.getValues(), photos: photoKeys },
      remote,
    })
    form.reset(draft, { keepDefaultValues: true })
    setBaseStray(latestStray)
    setOverwrittenValues(conflictingFields.map(field => describeStrayField(t, remote, field)))
  }

  async function sendStray(
    api: ApiClient,
    values: StrayValues,
    photoKeys: string[]
  ): Promise<Stray> {
    const { position, photos, ...details } = values
    const content = { ...details, ...position, photoKeys }
    if (!baseStray) {
      const isRetry = creationCountRef.current++ > 0
      const createdStray = await createStray(api, { ...content, id: strayId })
      // After a lost response the server keeps the first attempt, so a retry continues as an edit.
      if (!isRetry) return createdStray
    }
    try {
      return await editStray(api, strayId, { ...content, version: baseStray?.version ?? 1 })
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict'))
        rebaseDraft(await fetchStray(api, strayId), photoKeys)
      throw error
    }
  }

  const { mutateAsync, error, errorMessage } = useServerMutation(
    (api, values: StrayValues, context) =>
      saveWithPhotos(context, values.photos, photoKeys => sendStray(api, values, photoKeys)),
    STRAY_MUTATION_OPTIONS
  )
  return {
    form,
    saveStray: mutateAsync,
    errorMessage: hasErrorCode(error, 'version_conflict')
      ? t(overwrittenValues.length > 0 ? 'strays.conflict.overlapping' : 'strays.conflict.merged')
      : errorMessage,
    overwrittenValues,
  }
}
