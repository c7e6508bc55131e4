import { useEffect } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

/**
 * After a submit, revalidates the whole form on each change. react-hook-form revalidates only the
 * changed field, which leaves the error of a field that the change has hidden.
 */
export function useFormRevalidation<Input extends FieldValues, Output>({
  control,
  subscribe,
  trigger,
}: UseFormReturn<Input, unknown, Output>): void {
  const { isSubmitted } = useFormState({ control })
  useEffect(() => {
    if (!isSubmitted) return undefined
    return subscribe({ formState: { values: true }, callback: () => void trigger() })
  }, [isSubmitted, subscribe, trigger])
}
