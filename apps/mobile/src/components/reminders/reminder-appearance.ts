import type { OccurrenceStatus } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import CircleSmall from 'lucide-react-native/icons/circle-small'
import Pill from 'lucide-react-native/icons/pill'
import Scissors from 'lucide-react-native/icons/scissors'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import X from 'lucide-react-native/icons/x'
import type { ReminderType } from '../../database/schema/reminders'
import type { Tone } from '../../theme/colors'

export const TYPE_ICONS: Record<ReminderType, LucideIcon> = {
  med: Pill,
  checkup: Stethoscope,
  nail: Scissors,
  other: Bell,
}

export const STATUS_APPEARANCES: Record<OccurrenceStatus, { icon: LucideIcon; tone: Tone }> = {
  given: { icon: Check, tone: 'success' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  missed: { icon: X, tone: 'error' },
  due: { icon: Clock, tone: 'warning' },
  upcoming: { icon: CircleSmall, tone: 'info' },
}
