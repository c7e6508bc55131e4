import type { TFunction } from 'i18next'
import { useEffect } from 'react'
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type Resolver,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') return t('common.validation.chooseAnswer')
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return t('common.validation.required')
  if (issue.code === 'too_big') {
    return t(
      issue.origin === 'string' ? 'common.validation.maxLength' : 'common.validation.maxValue',
      { max: Number(issue.maximum) }
    )
  }
  if (issue.code === 'too_small' && issue.origin !== 'string')
    return t('common.validation.minValue', { min: Number(issue.minimum) })
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return t('common.validation.email')
  return t('common.validation.invalid')
}

// Metro resolves @hookform/resolvers to CommonJS, which bundles zod and react-hook-form twice.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  t: TFunction
): Resolver<Input, unknown, Output> {
  return values => {
    const result = schema.safeParse(values, { error: issue => translateIssue(t, issue) })
    if (result.success) return { values: result.data, errors: {} }
    const errors = {}
    for (const { path, code, message } of result.error.issues) {
      const name = path.join('.') || 'form'
      if (!get(errors, name)) set(errors, name, { type: code, message })
    }
    return { values: {}, errors }
  }
}

/** A check without its own `error` text gets a translated message for its kind. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation()
  const form = useForm({
    resolver: createResolver(schema, t),
    defaultValues,
  })
  const { subscribe, trigger } = form
  const { isSubmitted } = form.formState

  // react-hook-form revalidates only the changed field, but a change can fix or hide another one.
  useEffect(() => {
    if (!isSubmitted) return undefined
    return subscribe({ formState: { values: true }, callback: () => void trigger() })
  }, [isSubmitted, subscribe, trigger])

  return form
}
