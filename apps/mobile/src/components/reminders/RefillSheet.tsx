import { parseDecimal } from '@patiyol/shared'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { SheetSelection } from '../../hooks/reminders/use-sheet-selection'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import type { Reminder } from '../../services/reminders/load-reminders'
import { validatePositiveQuantity } from '../../services/reminders/reminder-form'
import { formatReminderTitle } from '../../services/reminders/reminder-text'
import { refillSupply } from '../../services/reminders/save-reminder'
import { showToast } from '../../store/overlay-store'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { TextField } from '../ui/TextField'

function RefillEditor({
  reminder,
  onDone,
}: {
  reminder: Reminder
  onDone: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const refillMutation = useLocalMutation(refillSupply)
  const [text, setText] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const error = validatePositiveQuantity(text, t)

  async function submitRefill(): Promise<void> {
    setIsSubmitted(true)
    // The button stays visible while the sheet closes.
    if (error || refillMutation.isSuccess) return
    const reminderId = reminder.id
    const addedQuantity = parseDecimal(text)
    await refillMutation.mutateAsync({ reminderId, addedQuantity })
    onDone()
    showToast({
      message: t('reminders.toasts.refilled', { quantity: formatNumber(addedQuantity) }),
      action: {
        label: t('common.undo'),
        onPress: () => refillMutation.mutateAsync({ reminderId, addedQuantity: -addedQuantity }),
      },
    })
  }

  return (
    <>
      <AppText color="on-surface-variant">{formatReminderTitle(reminder)}</AppText>
      <TextField
        label={t('reminders.supply.refillQuantity')}
        hint={t('reminders.supply.quantity', {
          quantity: formatNumber(reminder.supply?.quantity ?? 0),
        })}
        error={isSubmitted ? error : undefined}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
      />
      <Button label={t('reminders.supply.addToSupply')} onPress={submitRefill} />
    </>
  )
}

export function RefillSheet({ selection }: { selection: SheetSelection<Reminder> }): ReactElement {
  const { t } = useTranslation()
  const { item, isOpen, openCount, closeSheet } = selection
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('reminders.supply.refill')}>
      {item && <RefillEditor key={openCount} reminder={item} onDone={closeSheet} />}
    </Sheet>
  )
}
