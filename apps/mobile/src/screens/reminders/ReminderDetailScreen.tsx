import { useNavigation } from '@react-navigation/native'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OccurrenceSheet } from '../../components/reminders/OccurrenceSheet'
import { ReminderGuard } from '../../components/reminders/ReminderGuard'
import { ReminderHistorySection } from '../../components/reminders/ReminderHistorySection'
import { ReminderOverview } from '../../components/reminders/ReminderOverview'
import { Button } from '../../components/ui/Button'
import { IconButton } from '../../components/ui/IconButton'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { useSheetSelection } from '../../hooks/reminders/use-sheet-selection'
import { useLocalMutation } from '../../hooks/use-local-data'
import type { StackScreenProps } from '../../navigation/params'
import type { ReminderOccurrence, ReminderSummary } from '../../services/reminders/reminder-queries'
import { deleteReminder, setReminderPaused } from '../../services/reminders/save-reminder'
import { requestConfirmation, showToast } from '../../store/overlay-store'

function ReminderDetail({ summary }: { summary: ReminderSummary }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const selection = useSheetSelection<ReminderOccurrence>()
  const pauseMutation = useLocalMutation(setReminderPaused)
  const deleteMutation = useLocalMutation(deleteReminder)
  const { reminder, nextOccurrence } = summary
  const { id: reminderId, petId, title } = reminder

  async function setPaused(isPaused: boolean): Promise<void> {
    await pauseMutation.mutateAsync({ reminderId, isPaused })
    showToast({ message: t(isPaused ? 'reminders.toasts.paused' : 'reminders.toasts.resumed') })
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.detail.deleteTitle', { title }),
      message: t('reminders.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    // Leaving first keeps the deleted reminder's empty state out of view.
    navigation.goBack()
    await deleteMutation.mutateAsync(reminderId)
    showToast({ message: t('reminders.toasts.deleted') })
  }

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon={Pencil}
          label={t('reminders.form.editTitle')}
          onPress={() => navigation.navigate('ReminderForm', { petId, reminderId })}
        />
      }
      footer={
        reminder.isPaused &&
        reminder.petArchivedAt === null && (
          <Button
            icon={Play}
            label={t('reminders.detail.resume')}
            onPress={() => setPaused(false)}
          />
        )
      }
    >
      <ReminderOverview summary={summary} onSelect={selection.openSheet} />
      <ReminderHistorySection reminder={reminder} onSelect={selection.openSheet} />
      <ListCard>
        {nextOccurrence && (
          <ListRow
            icon={Pause}
            tone="neutral"
            title={t('reminders.detail.pause')}
            subtitle={t('reminders.detail.pauseHint')}
            onPress={() => setPaused(true)}
          />
        )}
        <ListRow
          icon={Trash}
          tone="error"
          title={t('reminders.detail.delete')}
          onPress={confirmDeletion}
        />
      </ListCard>
      <OccurrenceSheet selection={selection} />
    </Screen>
  )
}

export function ReminderDetailScreen({ route }: StackScreenProps<'ReminderDetail'>): ReactElement {
  const { reminderId } = route.params
  return (
    <ReminderGuard reminderId={reminderId}>
      {summary => <ReminderDetail key={reminderId} summary={summary} />}
    </ReminderGuard>
  )
}
