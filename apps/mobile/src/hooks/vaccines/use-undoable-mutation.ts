import { useTranslation } from 'react-i18next'
import type { ServiceContext } from '../../services/context'
import type { UndoWrite } from '../../services/vaccines/undoable-write'
import { showToast } from '../../store/overlay-store'
import { useLocalMutation } from '../use-local-data'

/** The returned function runs `service`, then shows `message` in a toast with Undo. */
export function useUndoableMutation<Input>(
  service: (context: ServiceContext, input: Input) => Promise<UndoWrite>
): (input: Input, message: string) => Promise<void> {
  const { t } = useTranslation()
  const mutation = useLocalMutation(service)
  return async (input, message) => {
    const undoWrite = await mutation.mutateAsync(input)
    showToast({ message, action: { label: t('common.undo'), onPress: undoWrite } })
  }
}
