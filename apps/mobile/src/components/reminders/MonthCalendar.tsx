import {
  addDays,
  addMonths,
  getDatePart,
  getDaysBetween,
  getWeekStart,
  type CalendarDate,
  type OccurrenceStatus,
  type TrackedOccurrence,
} from '@patiyol/shared'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ReminderType } from '../../database/schema/reminders'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { usePalette } from '../../hooks/use-theme'
import { getStatusLabel, WEEKDAYS } from '../../services/reminders/reminder-text'
import { TONES } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'
import { STATUS_APPEARANCES } from './reminder-appearance'

const MAX_ICON_COUNT = 3
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3
const TINT_PRIORITY: OccurrenceStatus[] = ['missed', 'due', 'skipped', 'given']

interface MonthCalendarProps {
  monthStart: CalendarDate
  type: ReminderType
  occurrences: TrackedOccurrence[]
  selectedDate: CalendarDate
  onSelectDate: (date: CalendarDate) => void
}

function DayCell({
  date,
  type,
  occurrences,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps & { date: CalendarDate }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const palette = usePalette()
  const isToday = useToday() === date
  const statuses = occurrences
    .filter(occurrence => getDatePart(occurrence.scheduledAt) === date)
    .map(occurrence => occurrence.status)
  const iconStatuses = statuses.length > MAX_ICON_COUNT ? [...new Set(statuses)] : statuses
  const tintStatus = TINT_PRIORITY.find(status => statuses.includes(status))
  const background = tintStatus ? TONES[STATUS_APPEARANCES[tintStatus].tone].background : 'surface'
  const labels = statuses.map(status => getStatusLabel(status, type, t))

  return (
    <Touchable
      role="radio"
      aria-label={[formatDate(date, 'long'), ...labels].join(', ')}
      aria-checked={date === selectedDate}
      haptic="selection"
      onPress={() => onSelectDate(date)}
      className="flex-1 p-px"
    >
      <View
        className={clsx(
          'min-h-11 items-center justify-center rounded-input border-2',
          date === selectedDate ? 'border-on-surface' : 'border-transparent'
        )}
        style={{ backgroundColor: palette[background] }}
      >
        <AppText variant={isToday ? 'smallStrong' : 'small'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
        <View className="h-3 flex-row">
          {iconStatuses.slice(0, MAX_ICON_COUNT).map((status, index) => {
            const { icon, tone } = STATUS_APPEARANCES[status]
            return <Icon key={index} icon={icon} color={TONES[tone].foreground} size={11} />
          })}
        </View>
      </View>
    </Touchable>
  )
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { formatDate } = useFormatter()
  const { monthStart } = props
  const gridStart = getWeekStart(monthStart)
  const nextMonthStart = addMonths(monthStart, 1)
  const weekCount = Math.ceil(getDaysBetween(gridStart, nextMonthStart) / 7)
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map(({ weekday }) => addDays(gridStart, weekIndex * 7 + weekday - 1))
  )

  return (
    <View role="radiogroup" aria-label={formatDate(monthStart, 'month')}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="on-surface-variant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekdayName')}
          </AppText>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} className="flex-row">
          {dates.map(date =>
            date >= monthStart && date < nextMonthStart ? (
              <DayCell key={date} {...props} date={date} />
            ) : (
              <View key={date} className="flex-1 p-px" />
            )
          )}
        </View>
      ))}
    </View>
  )
}
