import { toWallClockTime } from '@patiyol/shared'
import { useTranslation } from 'react-i18next'
import { formatWalkDistance } from '../../i18n/walk-format'
import { useClock } from '../use-clock'
import { useFormatter } from '../use-formatter'

interface WalkFormatter {
  /** "1.20 km". */
  formatDistance(distanceM: number): string
  /** "1 h 5 min". */
  formatDuration(durationS: number): string
  /** "07:40". */
  formatTime(timestampMs: number): string
  /** "Today, 07:40". */
  formatDayTime(timestampMs: number): string
}

export function useWalkFormatter(): WalkFormatter {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { today, timeZone } = useClock()
  return {
    formatDistance: distanceM => formatWalkDistance(formatter, distanceM),
    formatDuration(durationS) {
      const minuteCount = Math.round(durationS / 60)
      const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60]
      const minuteText = t('walks.duration.minutes', { minutes })
      if (hours === 0) return minuteText
      const hourText = t('walks.duration.hours', { hours })
      return minutes === 0 ? hourText : `${hourText} ${minuteText}`
    },
    formatTime: timestampMs => toWallClockTime(timestampMs, timeZone).slice(11),
    formatDayTime: timestampMs =>
      formatter.formatDayTime(toWallClockTime(timestampMs, timeZone), today),
  }
}
