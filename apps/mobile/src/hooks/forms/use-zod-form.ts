import { zodResolver } from '@hookform/resolvers/zod'
import type { TFunction } from 'i18next'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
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

/** A check without its own `error` text gets a translated message for its kind. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation()
  return useForm({
    resolver: zodResolver(schema, { error: issue => translateIssue(t, issue) }),
    defaultValues,
  })
}
