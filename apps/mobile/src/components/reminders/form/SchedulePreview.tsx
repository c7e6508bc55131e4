import type { ReactElement } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useClock } from '../../../hooks/use-clock'
import { useFormatter } from '../../../hooks/use-formatter'
import { findRecentDose, type Reminder } from '../../../services/reminders/load-reminders'
import { describeRule } from '../../../services/reminders/reminder-text'
import { evaluateSchedule, scheduleFieldsSchema } from '../../../services/reminders/schedule-form'
import { AppText } from '../../ui/AppText'
import { Banner } from '../../ui/Banner'
import { Card } from '../../ui/Card'
import { RecentDoseNote } from '../RecentDoseNote'
import type { ControlProps } from './control-props'

export function SchedulePreview({
  control,
  reminder,
}: ControlProps & { reminder: Reminder | null }): ReactElement {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const clock = useClock()
  const { isSubmitted } = useFormState({ control })
  const values = useWatch({ control, compute: fields => scheduleFieldsSchema.parse(fields) })
  const evaluation = evaluateSchedule(values, reminder, clock, t)

  if (evaluation.issue) {
    // After a submit, the field itself shows the message.
    return isSubmitted ? (
      <Banner tone="neutral" message={t('reminders.form.previewIncomplete')} />
    ) : (
      <Banner tone="warning" message={evaluation.issue.message} />
    )
  }

  const { rule, nextOccurrences } = evaluation
  const [next] = nextOccurrences
  const recentDose = reminder && next && findRecentDose({ ...reminder, rule }, next.timestampMs)
  return (
    <Card aria-live="polite" className="gap-1">
      <AppText variant="bodyStrong">{describeRule(rule, t, formatter)}</AppText>
      {nextOccurrences.map(({ scheduledAt }) => (
        <AppText key={scheduledAt} variant="small" color="on-surface-variant">
          {formatter.formatDayTime(scheduledAt, clock.today)}
        </AppText>
      ))}
      {recentDose && <RecentDoseNote dose={recentDose} />}
      {reminder && (
        <AppText variant="caption" color="on-surface-variant" className="mt-1">
          {t(reminder.isPaused ? 'reminders.form.previewPaused' : 'reminders.form.editHint')}
        </AppText>
      )}
    </Card>
  )
}
